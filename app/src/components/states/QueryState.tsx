import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { explainFailure, isRefusal, isUnreachable } from '../../api/failure';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { Banner } from '../Banner';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/** The part of a React Query result that the states are drawn from. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching?: boolean;
  isPaused?: boolean;
  refetch: () => unknown;
}

type Props<Data> = { query: Loadable<Data>; children: (data: Data) => ReactNode };
type StateProps = { query: Loadable<unknown> };

/** Draws a query's data, or else says that it is loading, offline or failed. */
export function QueryState<Data>({ query, children }: Props<Data>) {
  if (query.data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}

export function NotLoaded({ query }: StateProps) {
  const t = useTexts('common');
  const { message, retry } = useFailure(query);
  if (query.isPaused || isUnreachable(query.error)) {
    return (
      <EmptyState
        icon={CloudCross}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
        action={retry}
      />
    );
  }
  if (!query.error) return <Loading />;
  return (
    <View role="alert">
      <EmptyState icon={Danger} tone="danger" title={t('loadFailed')} message={message} action={retry} />
    </View>
  );
}

/** Stands over data that could not be refreshed. Having no signal is the shell's news, so it isn't repeated. */
export function RefreshFailure({ query }: StateProps) {
  const t = useTexts('common');
  const { message, retry } = useFailure(query);
  if (query.data === undefined || !query.error || isUnreachable(query.error)) return null;
  return <Banner message={isRefusal(query.error) ? message : t('outdated')} action={retry} />;
}

function useFailure({ error, isFetching, refetch }: Loadable<unknown>) {
  const t = useTexts('common');
  const language = useLanguage();
  return {
    message: error ? explainFailure(error, language).message : '',
    retry: { label: t('retry'), busy: isFetching, onPress: () => void refetch() },
  };
}
