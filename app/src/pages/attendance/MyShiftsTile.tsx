import Calendar1 from 'iconsax-react-nativejs/dist/esm/Calendar1';
import { ShortcutTile } from '../../components/tiles/ShortcutTile';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

export function MyShiftsTile() {
  return (
    <ShortcutTile
      icon={Calendar1}
      label={useTexts('attendance')('mine.title')}
      onPress={() => go('MyShifts')}
    />
  );
}
