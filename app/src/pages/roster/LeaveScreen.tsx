import type { Leave } from '@keyround/core/roster/records';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { rangeInWords } from '../../components/period/periods';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useClearable, useSearch } from '../../routes/useFilters';
import { usePages } from '../../services/useRead';
import { useSiteToday } from '../../services/useSiteToday';
import { joinMeta } from '../../utils/joinMeta';
import { LeaveSheet, useRemoveLeave } from './LeaveSheet';

export function LeaveScreen() {
  const t = useTexts('roster');
  const format = useFormat();
  const today = useSiteToday();
  const search = useSearch(t('leave.search'));
  const clearable = useClearable();
  const leaves = usePages('listLeaves', { q: search.value });
  const [edited, setEdited] = useState<Leave>();
  const remove = useRemoveLeave();
  const [isRecording, setRecording] = useState(false);
  const record = { label: t('leave.record'), onPress: () => setRecording(true) };

  return (
    <Screen
      title={t('leave')}
      subtitle={t('leave.subtitle')}
      scroll={false}
      width="readable"
      actions={<RoundButton {...record} icon={Add} variant="accent" />}
    >
      <FilterBar search={search} />
      <PagedList
        query={leaves}
        groupOf={(leave) => t(leave.to < today ? 'leave.past' : 'leave.coming')}
        row={(leave) => ({
          title: leave.user_name,
          avatar: leave.user_name,
          meta: [t(`leave.${leave.kind}`), rangeInWords(format, leave), leave.note],
          trailing: (
            <RoundButton
              icon={Trash}
              variant="bare"
              label={joinMeta([t('leave.remove'), leave.user_name])}
              onPress={() => remove.run(leave)}
            />
          ),
        })}
        onOpen={setEdited}
        {...clearable}
        empty={{ icon: Sun1, title: t('leave.empty'), message: t('leave.about'), action: record }}
      />
      {isRecording && <LeaveSheet date={today} onClose={() => setRecording(false)} />}
      {edited && <LeaveSheet leave={edited} date={today} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
