import { categoryName, usualCategory, type UsualCategory } from '@keyround/core/requests/categories';
import type { FollowedRequest } from '@keyround/core/requests/records';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import Broom from 'iconsax-react-nativejs/dist/esm/Broom';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';
import type { Glyph } from '../../components/Icon';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import type { Tone } from '../../theme/palette';

const usualIcons: Record<UsualCategory, Glyph> = {
  Plumbing: Drop,
  'Lights and power': Flash,
  'Heating and cooling': Wind,
  'Doors and locks': Key,
  Cleaning: Broom,
  Other: MessageQuestion,
};

export const progressTones: Record<FollowedRequest['progress'], Tone> = {
  submitted: 'neutral',
  accepted: 'accent',
  in_progress: 'accent',
  on_hold: 'warning',
  resolved: 'good',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function useRequestWords() {
  const t = useTexts('requests');
  const language = useLanguage();

  function category(value: string) {
    const usual = usualCategory(value);
    return { value, label: categoryName(value, language), icon: usual ? usualIcons[usual] : Tag };
  }

  return {
    category,
    row: (request: Pick<FollowedRequest, 'description' | 'category' | 'progress'>) => ({
      title: titleAndBody(request.description).title,
      icon: category(request.category).icon,
      pill: { label: t(`progress.${request.progress}`), tone: progressTones[request.progress] },
    }),
  };
}
