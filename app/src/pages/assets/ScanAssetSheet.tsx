import type { LabelOwner } from '@keyround/core/tags/contract';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/sheet/Sheet';
import { Loading } from '../../components/states/Loading';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { CodeBox } from '../tags/CodeBox';
import { NotFound } from '../tags/NotFound';
import { ScannerView } from '../tags/ScannerView';
import { useLookUp } from '../tags/useLookUp';

type Props = { siteId?: string | null; onAsset: (asset: LabelOwner) => void; onClose: () => void };

/** Scans one asset for a form, with or without a signal. */
export function ScanAssetSheet({ siteId, onAsset, onClose }: Props) {
  const t = useTexts('assets');
  const { nameOf } = useSites();

  function objectionTo({ kind, name, site_id }: LabelOwner) {
    if (kind !== 'asset') return t('scan.notAnAsset', { name });
    if (siteId && site_id !== siteId) return t('scan.otherSite', { name, site: nameOf(site_id) });
  }
  const lookUp = useLookUp((owner) => objectionTo(owner) ?? onAsset(owner));
  const objection = lookUp.owner && objectionTo(lookUp.owner);

  return (
    <Sheet title={t('scan')} onClose={onClose}>
      <ScannerView onScan={lookUp.ask} tone={objection ? 'warning' : lookUp.tone}>
        {lookUp.busy && <Loading />}
        {objection ? <Banner message={objection} /> : <NotFound lookUp={lookUp} />}
        <CodeBox lookUp={lookUp} />
      </ScannerView>
    </Sheet>
  );
}
