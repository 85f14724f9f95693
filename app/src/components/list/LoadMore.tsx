import { explainFailure } from '../../api/failure';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { Button } from '../Button';
import { Text } from '../Text';
import type { ListQuery } from './paging';

type Props = { query: ListQuery<unknown> };

export function LoadMore({ query: { hasNextPage, isFetchingNextPage, fetchNextPage, error } }: Props) {
  const t = useTexts('common');
  const language = useLanguage();
  if (!hasNextPage) return null;
  return (
    <>
      {error ? (
        <Text variant="meta" align="center">
          {explainFailure(error, language).message}
        </Text>
      ) : null}
      <Button
        variant="link"
        label={t('loadMore')}
        busy={isFetchingNextPage}
        onPress={() => void fetchNextPage?.()}
      />
    </>
  );
}
