import { useParams } from './navigate';
import type { ScreenName } from './screen';

// Every parameter of a list's own is one of its filters.
const useAnyParams = () =>
  useParams<ScreenName>() as readonly [Partial<Record<string, string>>, (changes: object) => void];

/** For a `SearchBox` whose text is the URL's `q`. */
export function useSearch(placeholder: string) {
  const [{ q }, setParams] = useAnyParams();
  return { placeholder, value: q, onChange: (text: string) => setParams({ q: text || undefined }) };
}

/** For a `PagedList`, which offers to clear its filters when nothing matches. `kept` is what they become. */
export function useClearable(kept: object = {}) {
  const [filters, setParams] = useAnyParams();
  return {
    filtered: Object.values(filters).some(Boolean),
    onClearFilters: () =>
      setParams({ ...Object.fromEntries(Object.keys(filters).map((name) => [name, undefined])), ...kept }),
  };
}

/** For a `Chip` that turns one filter on and off. */
export function useToggle(name: 'archived' | 'deactivated' | 'not_fixed') {
  const [filters, setParams] = useAnyParams();
  const selected = Boolean(filters[name]);
  return { selected, onPress: () => setParams({ [name]: selected ? undefined : 'true' }) };
}
