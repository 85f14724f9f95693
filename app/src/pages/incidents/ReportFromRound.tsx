import type { StartedRun } from '@keyround/core/patrols/contract';
import { MINUTE_MS, msBetween } from '@keyround/core/values/time';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

/** For this long after a scan, the guard is taken to be at that checkpoint still. */
const AT_CHECKPOINT_MS = 5 * MINUTE_MS;

export function ReportFromRound({ run }: { run: StartedRun }) {
  const t = useTexts('incidents');
  const { clock } = useDevice();
  function report() {
    const scan = run.scans.at(-1);
    const isThere = scan && msBetween(scan.at, clock.now()) < AT_CHECKPOINT_MS;
    go('ReportIncident', {
      site_id: run.site_id,
      run_id: run.client_id,
      ...(isThere && { checkpoint_id: scan.checkpoint_id }),
    });
  }
  return (
    <Menu>
      <MenuItem icon={Danger} label={t('report')} tone="accent" onPress={report} />
    </Menu>
  );
}
