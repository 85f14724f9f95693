import alarm from '../../../assets/sounds/alarm.wav';
import good from '../../../assets/sounds/good.wav';
import offRoute from '../../../assets/sounds/off_route.wav';
import outOfOrder from '../../../assets/sounds/out_of_order.wav';
import repeated from '../../../assets/sounds/repeated.wav';
import type { ScanSignal } from '../../domain/signals';

export const soundFiles: Record<ScanSignal | 'alarm', number> = {
  good,
  repeated,
  outOfOrder,
  offRoute,
  alarm,
};
