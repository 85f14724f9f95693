import type { Step } from '@keyround/core/workOrders/checklist';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';

/** "2 to 3.5 bar", "At most 60 °C", or nothing where a step has no limits. */
export function useLimitsText() {
  const t = useTexts('checklists');
  const format = useFormat();
  return ({ min, max, unit }: Pick<Step, 'min' | 'max' | 'unit'>) => {
    if (min === null && max === null) return '';
    const onlyOne = min === null ? 'max' : 'min';
    const which = min !== null && max !== null ? 'both' : onlyOne;
    return t(`limits.${which}`, { min: format.number(min ?? 0), max: format.number(max ?? 0), unit }).trim();
  };
}
