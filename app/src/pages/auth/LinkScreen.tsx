import { useQuery } from '@tanstack/react-query';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import { useContext } from 'react';
import { ApiError } from '../../api/apiError';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { Loading } from '../../components/states/Loading';
import { NotLoaded } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { mailedLink } from '../../routes/arrivals';
import { SessionContext, usePublicApi } from '../../session/useSession';
import { useSignal } from '../../utils/signal';
import { Cover } from './Cover';
import { LinkConfirmation } from './LinkConfirmation';

const close = () => mailedLink.set(null);

/** Mail scanners open links, so nothing is used up until a person confirms. */
export function LinkScreen() {
  const t = useTexts('auth');
  const api = usePublicApi();
  const isSignedIn = useContext(SessionContext) !== null;
  const { token = '', isUsed = false } = useSignal(mailedLink) ?? { isUsed: true };
  const link = useQuery({
    queryKey: ['describeLink', token],
    queryFn: () => api.call('describeLink', { token }),
    enabled: !isUsed,
    persister: undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
  const leave = { label: t(isSignedIn ? 'link.toApp' : 'link.toSignIn'), onPress: close };

  if (isUsed)
    return (
      <Screen width="narrow">
        <Loading />
      </Screen>
    );
  if (link.data) return <LinkConfirmation key={token} token={token} link={link.data} />;
  if (link.error instanceof ApiError && link.error.status < 500) {
    return (
      <Cover title={t('link.spent.title')} prompt={t('link.spent.prompt')}>
        <Button {...leave} icon={ArrowRight} />
      </Cover>
    );
  }
  return (
    <Screen width="narrow">
      <NotLoaded query={link} />
      {!link.isFetching && <Button {...leave} variant="link" />}
    </Screen>
  );
}
