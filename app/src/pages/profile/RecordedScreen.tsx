import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { Banner } from '../../components/Banner';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { useRead } from '../../services/useRead';
import { useMember } from '../../session/useSession';

const topics = [
  { name: 'position', icon: Location },
  { name: 'selfie', icon: Camera },
  { name: 'hours', icon: Clock },
  { name: 'work', icon: ClipboardText },
  { name: 'contact', icon: Personalcard },
  { name: 'leaving', icon: Trash },
] as const;

export function RecordedScreen() {
  const t = useTexts('profile');
  const { name: organization } = useMember().organization;
  const days = useRead('describeServer', {}).data?.selfie_days;
  return (
    <Screen title={t('recorded')} subtitle={t('recorded.subtitle', { organization })}>
      <Banner tone="good" icon={ShieldTick} title={t('recorded.never.title')} message={t('recorded.never')} />
      {topics.map(({ name, icon }) => (
        <SummaryCard
          key={name}
          icon={icon}
          title={t(`recorded.${name}.title`)}
          meta={t(`recorded.${name}.when`)}
          pill={name === 'selfie' && days !== undefined && { label: t('recorded.keptFor', { count: days }) }}
        >
          <Text color="secondary">{t(`recorded.${name}`)}</Text>
        </SummaryCard>
      ))}
    </Screen>
  );
}
