import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { RoundButton } from '../../components/RoundButton';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

export function SearchButton() {
  const common = useTexts('common');
  return <RoundButton icon={SearchNormal1} label={common('search')} onPress={() => go('Search')} />;
}
