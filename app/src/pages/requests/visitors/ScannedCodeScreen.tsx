import { can } from '@keyround/core/access/permissions';
import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { isRefusal } from '../../../api/failure';
import { Screen } from '../../../components/screen/Screen';
import { NotLoaded } from '../../../components/states/QueryState';
import { useTexts } from '../../../i18n/useTexts';
import { NotYetLoaded, useLater } from '../../../routes/later';
import { useParams } from '../../../routes/navigate';
import { SessionContext, usePublicApi, useSession } from '../../../session/useSession';
import { DeadEnd } from './DeadEnd';
import { PublicRequestForm } from './PublicRequestForm';

/** Where a poster or an asset's label leads. Someone who belongs at that site sends the request from their account. */
export function ScannedCodeScreen() {
  const [{ code }] = useParams<'ScannedPoster'>();
  const role = useContext(SessionContext)?.me.role ?? null;
  return can(role, 'requests.submit') ? (
    <AsMember key={code} code={code} />
  ) : (
    <AsVisitor key={code} code={code} />
  );
}

/** Read once, since another answer would take away a form that is being filled in. */
const once = { staleTime: 'static', gcTime: 0, persister: undefined } as const;

function AsMember({ code }: { code: string }) {
  const t = useTexts('requests');
  const { api } = useSession();
  const { NewRequestScreen } = useLater();
  const place = useQuery({
    ...once,
    queryKey: ['getOwnPlace', code],
    queryFn: () =>
      api
        .call('getOwnPlace', { code })
        .catch((error: Error) => (isRefusal(error) ? null : Promise.reject(error))),
  });
  if (place.data)
    return NewRequestScreen ? <NewRequestScreen scanned={{ ...place.data, code }} /> : <NotYetLoaded />;
  if (place.data === null) return <AsVisitor code={code} />;
  return (
    <Screen title={t('new')}>
      <NotLoaded query={place} />
    </Screen>
  );
}

function AsVisitor({ code }: { code: string }) {
  const t = useTexts('requests');
  const api = usePublicApi();
  const place = useQuery({
    ...once,
    queryKey: ['getPublicPlace', code],
    queryFn: () => api.call('getPublicPlace', { code }),
  });
  if (place.data) return <PublicRequestForm code={code} place={place.data} />;
  return <DeadEnd query={place} title={t('closed.title')} message={t('closed.message')} />;
}
