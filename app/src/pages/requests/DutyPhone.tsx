import Call from 'iconsax-react-nativejs/dist/esm/Call';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useAction } from '../../services/useWrite';

/** Stands beside whatever is marked urgent, since a call is heard sooner than a form is read. */
export function DutyPhone({ siteId }: { siteId: string | null }) {
  const t = useTexts('requests');
  const { telephone } = useDevice();
  const phone = useSites().byId(siteId)?.duty_phone;
  const call = useAction((number: string) => telephone.call(number));
  if (!phone) return <Banner message={t('urgent.danger')} />;
  return (
    <Banner
      icon={Call}
      title={phone}
      message={t('urgent.call')}
      action={{ label: t('call'), onPress: () => call.run(phone) }}
    />
  );
}
