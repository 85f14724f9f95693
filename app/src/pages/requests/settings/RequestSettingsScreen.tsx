import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { Screen } from '../../../components/screen/Screen';
import { QueryState } from '../../../components/states/QueryState';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useRead } from '../../../services/useRead';
import { Categories } from './Categories';

export function RequestSettingsScreen() {
  const t = useTexts('requests');
  const { active } = useSites();
  const categories = useRead('getRequestCategories', {});
  return (
    <Screen title={t('settings')}>
      <QueryState query={categories}>{({ names }) => <Categories names={names} />}</QueryState>
      <Menu title={t('posters')}>
        {active.map(({ id, name }) => (
          <MenuItem key={id} icon={ScanBarcode} label={name} onPress={() => go('Poster', { id })} />
        ))}
      </Menu>
    </Screen>
  );
}
