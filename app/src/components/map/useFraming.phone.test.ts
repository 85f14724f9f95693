import { act, renderHook } from '@testing-library/react-native';
import { useFraming } from './useFraming';

it('holds still after a tap, and frames a new radius or pasted coordinates', () => {
  const onPlace = jest.fn();
  const showing = (lat, lng, radius_m) => ({ fence: { lat, lng, radius_m }, onPlace });
  const { result, rerender } = renderHook(useFraming, { initialProps: showing(40, -74, 100) });
  const before = result.current.extent;

  act(() => result.current.place({ lat: 40.00050004, lng: -74.0002 }));
  expect(onPlace).toHaveBeenCalledWith({ lat: 40.0005, lng: -74.0002 });
  rerender(showing(40.0005, -74.0002, 100));
  expect(result.current.extent).toEqual(before);

  rerender(showing(40.0005, -74.0002, 500));
  expect(result.current.extent.north).toBe(500);
  rerender(showing(51, 0, 100));
  expect(result.current.extent.origin).toEqual({ lat: 51, lng: 0 });
});
