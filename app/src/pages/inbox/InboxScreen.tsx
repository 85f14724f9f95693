import type { Notice } from '@keyround/core/inbox/contract';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useMyInbox } from '../../services/inbox';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useAction, useWrite } from '../../services/useWrite';
import { ConsentBanner } from './ConsentBanner';
import { iconOfRecord } from './recordIcons';
import { useOpenRecord } from './records';

export function InboxScreen() {
  const t = useTexts('inbox');
  const common = useTexts('common');
  const format = useFormat();
  const write = useWrite();
  const openRecord = useOpenRecord();
  const { nameOf, zoneOf } = useSites();
  const [{ unread }, setFilters] = useParams<'Inbox'>();
  const notices = usePages('listNotices', { unread });
  const count = useMyInbox().data?.unread;
  const markAll = useAction(() => write('markNoticesRead', {}));
  const time = ({ created_at, site_id }: Notice) => format.time(created_at, zoneOf(site_id));

  return (
    <Screen
      title={t('title')}
      subtitle={count !== undefined && (count > 0 ? t('unreadCount', { count }) : t('allRead'))}
      scroll={false}
      actions={<RoundButton icon={Setting4} label={t('settings')} onPress={() => go('NoticeSettings')} />}
    >
      <PagedList
        query={notices}
        header={
          <>
            <ConsentBanner />
            <FilterBar>
              <Chip
                label={common('all')}
                selected={!unread}
                onPress={() => setFilters({ unread: undefined })}
              />
              <Chip
                label={t('unread')}
                selected={Boolean(unread)}
                onPress={() => setFilters({ unread: 'true' })}
              />
              {Boolean(count) && (
                <Chip
                  label={t('markAll')}
                  icon={TickCircle}
                  disabled={markAll.busy}
                  onPress={() => markAll.run()}
                />
              )}
            </FilterBar>
          </>
        }
        groupOf={({ created_at, site_id }) => format.dayOf(created_at, zoneOf(site_id))}
        row={(notice) => ({
          title: notice.title,
          meta: [time(notice), notice.body],
          icon: iconOfRecord(notice.opens.type),
          tone: notice.read_at ? 'neutral' : notice.tone,
          pill: !notice.read_at && { label: t('new'), tone: 'accent' },
        })}
        columns={[
          { label: t('notice'), cell: (notice) => notice.title, flex: 3 },
          { label: t('details'), cell: (notice) => notice.body, flex: 6 },
          { label: common('site'), cell: (notice) => nameOf(notice.site_id), flex: 2 },
          { label: common('time'), cell: time, align: 'right' },
        ]}
        onOpen={({ opens }) => openRecord(opens)}
        empty={{
          icon: Notification,
          title: t(unread ? 'allRead' : 'empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}
