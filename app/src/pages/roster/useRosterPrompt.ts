import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';

/** For a list that is empty because nobody is rostered: the next step towards a roster. */
export function useRosterPrompt(week?: string) {
  const t = useTexts('roster');
  const shifts = useRead('listShiftTemplates', { site_id: useSites().current?.id, limit: 1 }).data;
  const sheet = shifts?.items.length === 0 ? 'template' : 'assign';
  return {
    label: t(sheet === 'template' ? 'templates.first' : 'assign'),
    onPress: () => go('Roster', { week, sheet }),
  };
}
