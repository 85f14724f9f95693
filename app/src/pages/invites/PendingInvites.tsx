import type { Invite } from '@keyround/core/invites/contract';
import SmsTracking from 'iconsax-react-nativejs/dist/esm/SmsTracking';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { LoadMore } from '../../components/list/LoadMore';
import { SearchBox } from '../../components/list/SearchBox';
import { ShortList } from '../../components/list/ShortList';
import { Section } from '../../components/Section';
import { QueryState } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { useSearch } from '../../routes/useFilters';
import { usePages } from '../../services/useRead';
import { useSiteNames } from '../users/useSiteNames';
import { InviteSheet } from './InviteSheet';

const SEARCH_FROM_COUNT = 8;

export function PendingInvites() {
  const t = useTexts('invites');
  const common = useTexts('common');
  const sitesOf = useSiteNames();
  const search = useSearch(t('search'));
  const q = search.value;
  const [opened, setOpened] = useState<Invite>();
  const invites = usePages('listInvites', { q });
  const isSearchable = q !== undefined || (invites.data?.length ?? 0) >= SEARCH_FROM_COUNT;

  return (
    <Section title={t('pending')}>
      {isSearchable && <SearchBox {...search} />}
      <QueryState query={invites}>
        {(items) =>
          items.length === 0 ? (
            <Card>
              <Text color="secondary">{q ? common('noMatch.title') : t('pending.none')}</Text>
            </Card>
          ) : (
            <ShortList
              items={items}
              row={(invite) => ({
                title: invite.email,
                icon: SmsTracking,
                meta: [common(`role.${invite.role}`), sitesOf(invite)],
                pill: invite.expired && { label: t('expired'), tone: 'warning' },
              })}
              onOpen={setOpened}
            />
          )
        }
      </QueryState>
      {invites.hasNextPage && <LoadMore query={invites} />}
      {opened && <InviteSheet invite={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}
