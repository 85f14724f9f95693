import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { Fact } from '../../components/detail/Fact';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { QueryState } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useRead } from '../../services/useRead';
import { useIsSoleMember } from '../../services/users';
import { useMember } from '../../session/useSession';
import { zoneName } from '../../utils/zoneName';
import { useDepartures } from '../profile/useDepartures';

export function OrganizationScreen() {
  const t = useTexts('organizations');
  const sites = useTexts('sites');
  const common = useTexts('common');
  const format = useFormat();
  const query = useRead('getOrganization', { id: useMember().org_id });
  const { leaveOrganization } = useDepartures();
  const isSoleMember = useIsSoleMember();
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onRefresh={query.refetch}
      actions={<RoundButton icon={Edit2} label={t('edit')} onPress={() => go('OrganizationEditor')} />}
    >
      <QueryState query={query}>
        {({ name, timezone, currency, labour_rate = '0', emergency_phone, created_at }) => (
          <SummaryCard
            icon={Briefcase}
            title={name}
            meta={t('since', { date: format.dateOf(created_at, timezone) })}
          >
            <Fact icon={Clock} label={sites('timeZone')} value={zoneName(timezone)} />
            <Fact icon={Money} label={t('currency')} value={currency} />
            <Fact
              icon={Timer1}
              label={t('labourRate')}
              value={t('perHour', { price: format.price(labour_rate, currency) })}
            />
            <Fact icon={Call} label={t('emergencyPhone')} value={emergency_phone || common('none')} />
          </SummaryCard>
        )}
      </QueryState>
      {isSoleMember && (
        <Menu>
          <MenuItem
            label={leaveOrganization.label}
            onPress={leaveOrganization.onPress}
            icon={LogoutCurve}
            tone="danger"
          />
        </Menu>
      )}
    </Screen>
  );
}
