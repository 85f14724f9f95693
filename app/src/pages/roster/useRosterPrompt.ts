import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';

/** For a list that is empty because nobody is rostered: the next step towards a roster. */
export function useRosterPrompt(list: { data?: readonly unknown[] }, week?: string) {
  const t = useTexts('roster');
  const site_id = useSites().current?.id;
  const shifts = useRead('listShiftTemplates', list.data?.length === 0 ? { site_id, limit: 1 } : null).data;
  const sheet = shifts?.items.length === 0 ? 'template' : 'assign';
  return {
    label: t(sheet === 'template' ? 'templates.first' : 'assign'),
    onPress: () => go('Roster', { week, sheet }),
  };
}
