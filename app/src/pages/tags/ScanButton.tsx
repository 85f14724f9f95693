import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import { RoundButton } from '../../components/RoundButton';
import { ShortcutTile } from '../../components/tiles/ShortcutTile';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

export function ScanButton() {
  return <RoundButton icon={Scan} label={useTexts('shell')('menu.scan')} onPress={() => go('Scanner')} />;
}

export function ScanTile() {
  return <ShortcutTile icon={Scan} label={useTexts('shell')('menu.scan')} onPress={() => go('Scanner')} />;
}
