import { useCan } from '../../session/useSession';
import { OwnRequestsScreen } from './OwnRequestsScreen';
import { TriageScreen } from './triage/TriageScreen';

export const RequestsScreen = () => (useCan('requests.triage') ? <TriageScreen /> : <OwnRequestsScreen />);
