import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import { isRefusal } from '../../../api/failure';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { NotLoaded, type Loadable } from '../../../components/states/QueryState';
import { useTexts } from '../../../i18n/useTexts';
import { goBack } from '../../../routes/navigate';

type Props = { query: Loadable<unknown>; title: string; message: string };

/** A public page until it has loaded, or what to do instead if its code leads nowhere. */
export function DeadEnd({ query, ...words }: Props) {
  const t = useTexts('requests');
  return (
    <Screen width="narrow">
      {isRefusal(query.error) ? (
        <EmptyState {...words} icon={ScanBarcode} action={{ label: t('closed.action'), onPress: goBack }} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
