import type { LabelOwner } from '@keyround/core/tags/contract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Loading } from '../../components/states/Loading';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { goInstead } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useCan } from '../../session/useSession';
import { FaultsAtCheckpoint } from '../incidents/faults/KnownFaults';
import { BindMenu } from './BindMenu';
import { NotFound } from './NotFound';
import type { LookUp } from './useLookUp';
import { useOpenOwner } from './useOpenOwner';

/** What a look-up came to, where it opened no other screen. */
export function Verdict({ lookUp }: { lookUp: LookUp }) {
  const mayBind = useCan('assets.manage');
  const walksPatrols = useCan('patrols.walk');
  const open = useOpenOwner();
  const { asked, owner, busy } = lookUp;
  if (busy) return <Loading />;
  if (owner) {
    return (
      <>
        <OwnerCard owner={owner} />
        {owner.kind === 'checkpoint' && walksPatrols && <FaultsAtCheckpoint id={owner.id} />}
      </>
    );
  }
  return (
    <>
      <NotFound lookUp={lookUp} />
      {mayBind && owner === null && asked && asked.method !== 'code' && (
        <BindMenu key={asked.value} scan={{ method: asked.method, value: asked.value }} onBound={open} />
      )}
    </>
  );
}

function OwnerCard({ owner: { kind, id, name, site_id } }: { owner: LabelOwner }) {
  const t = useTexts('tags');
  const walksPatrols = useCan('patrols.walk');
  const site = useSites().nameOf(site_id);
  return (
    <SummaryCard
      icon={kind === 'asset' ? Box : Location}
      tone="good"
      title={name}
      meta={[t(`kind.${kind}`), site]}
    >
      {kind === 'checkpoint' && walksPatrols && <Text color="secondary">{t('checkpoint.notCounted')}</Text>}
      {kind === 'asset' && (
        <Button
          label={t('reportFault')}
          icon={Danger}
          variant="accent"
          onPress={() => goInstead('ReportIncident', { site_id, asset_id: id, asset_name: name })}
        />
      )}
    </SummaryCard>
  );
}
