import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { ShortcutTile } from '../../components/tiles/ShortcutTile';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

export function ReportTile() {
  const t = useTexts('incidents');
  return <ShortcutTile icon={Danger} label={t('report.short')} onPress={() => go('ReportIncident')} />;
}
