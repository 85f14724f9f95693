import { act, render, screen } from '@testing-library/react-native';
import { withPlanFallback } from '../../components/map/withPlanFallback';
import { DeviceContext } from '../../domain/device';
import { StreetMap } from './StreetMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const BestMap = withPlanFallback(StreetMap);
const showsPlan = () => screen.queryByRole('img', { name: 'Site' }) !== null;

it('shows the plan until tiles arrive and again offline, and frames the fence once it has a size', () => {
  const [watch, fitToCoordinates] = [jest.fn(), jest.fn()];
  render(
    <DeviceContext value={{ network: { watch } }}>
      <BestMap accessibilityLabel="Site" height={200} fence={{ lat: 40, lng: -74, radius_m: 100 }} />
    </DeviceContext>,
    { createNodeMock: () => ({ fitToCoordinates }) },
  );
  const map = screen.UNSAFE_getByType('MapView').props;
  act(() => map.onMapReady());
  expect(fitToCoordinates).not.toHaveBeenCalled();
  act(() => map.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  expect(fitToCoordinates.mock.lastCall[0].map(({ latitude }) => latitude.toFixed(4))).toEqual([
    '39.9991',
    '40.0009',
  ]);

  expect(showsPlan()).toBe(true);
  act(() => map.onMapLoaded());
  expect(showsPlan()).toBe(false);
  act(() => watch.mock.lastCall[0](false));
  expect(showsPlan()).toBe(true);
});
