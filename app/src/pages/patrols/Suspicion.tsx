import type { Run } from '@keyround/core/patrols/contract';
import { metresBetween } from '@keyround/core/values/geo';
import { msBetween, SECOND_MS } from '@keyround/core/values/time';
import { Banner } from '../../components/Banner';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';

/** Why a run is suspect, a sentence for each doubt. */
export function Suspicion({ run }: { run: Run }) {
  const t = useTexts('patrols');
  const format = useFormat();
  if (!run.suspect) return null;

  const visits = run.scans.flatMap((scan) =>
    run.route.checkpoints.filter(({ id }) => id === scan.checkpoint_id).map((stop) => ({ scan, stop })),
  );
  const sentences = visits.flatMap((visit, index) => {
    const { scan, stop } = visit;
    const previous = visits[index - 1] ?? visit;
    return scan.doubts.map((doubt) =>
      t(`doubt.${doubt}`, {
        name: stop.name,
        distance: format.metres(scan.distance_m ?? 0),
        previous: previous.stop.name,
        leg: format.metres(metresBetween(previous.stop, stop)),
        seconds: format.number(msBetween(previous.scan.at, scan.at) / SECOND_MS, 0),
      }),
    );
  });
  return <Banner tone="danger" title={t('suspect.title')} message={sentences.join('\n')} />;
}
