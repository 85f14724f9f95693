import { isManager, roles, staffRoles, type Role } from '@keyround/core/access/roles';
import { userSorts, type User } from '@keyround/core/users/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { optionsOf } from '../../components/sheet/options';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useToggle, useClearable, useSearch } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { nameOf } from '../../services/users';
import { useCan, useMember } from '../../session/useSession';
import { SiteChip } from '../sites/SiteChip';
import { TransferChip, useImportAction } from '../transfer/offers';
import { useSiteNames } from './useSiteNames';

export function PeopleScreen() {
  const t = useTexts('users');
  const common = useTexts('common');
  const me = useMember();
  const mayManage = useCan('users.manage');
  const { chosen, hasSeveral } = useSites();
  const sitesOf = useSiteNames();
  const [{ q, role, deactivated }, setFilters] = useParams<'People'>();
  const clearable = useClearable();
  const search = useSearch(t(isManager(me.role) ? 'search.all' : 'search.names'));
  // With one site there is no switcher, and someone who is at no site must still be found.
  const site_id = hasSeveral ? chosen?.id : undefined;
  const { order, sortable } = useSort(userSorts);
  const people = usePages('listUsers', { q, role, site_id, active: !deactivated, ...order });
  const onlyDeactivated = useToggle('deactivated');
  const importAction = useImportAction('users');
  const invite = { label: t('invite'), onPress: () => go('Invites') };

  return (
    <Screen
      title={t(isManager(me.role) ? 'title' : 'colleagues')}
      subtitle={chosen?.name ?? common('allSites')}
      scroll={false}
      actions={mayManage && <RoundButton {...invite} icon={Add} variant="accent" />}
    >
      <PagedList
        query={people}
        header={
          <>
            <FilterBar search={search}>
              <SiteChip />
              <ChoiceChip
                label={common('role')}
                options={optionsOf<Role>(isManager(me.role) ? roles : staffRoles, (each) =>
                  common(`role.${each}`),
                )}
                value={role}
                onChange={(next) => setFilters({ role: next })}
              />
              {isManager(me.role) && <Chip label={t('deactivated.filter')} {...onlyDeactivated} />}
              <TransferChip kind="users" />
            </FilterBar>
            {mayManage && !clearable.filtered && people.data?.length === 1 && (
              <>
                <Banner
                  tone="accent"
                  icon={UserAdd}
                  message={t('alone')}
                  action={{ ...invite, label: t('alone.action') }}
                />
                {importAction && <Button {...importAction} variant="quiet" compact />}
              </>
            )}
          </>
        }
        row={(person) => ({
          title: nameOf(person),
          avatar: nameOf(person),
          meta: [common(`role.${person.role}`), sitesOf(person)],
          pill: !person.active && { label: t(person.deleted ? 'deleted' : 'deactivated') },
        })}
        {...sortable}
        columns={[
          { label: common('name'), sortKey: 'name', cell: nameOf },
          { label: common('role'), sortKey: 'role', cell: (person) => common(`role.${person.role}`) },
          { label: common('sites'), cell: sitesOf, flex: 1.6 },
          ...(isManager(me.role)
            ? [{ label: common('email'), cell: (person: User) => person.email, flex: 2 }]
            : []),
          { label: common('phone'), cell: (person) => person.phone, flex: 1.2 },
        ]}
        onOpen={({ id }) => go('Person', { id })}
        {...clearable}
        empty={{ icon: Profile2User, title: t('empty'), action: mayManage && invite }}
      />
    </Screen>
  );
}
