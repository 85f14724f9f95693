import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { ForemostControl, ForemostProvider, ModalRoot } from '../../../components/sheet/foremost';
import { DeviceContext } from '../../../domain/device';
import { confirm } from '../../../feedback/confirm';
import { Cover } from '../Cover';
import { SosButton } from './SosButton';
import { useInterruptedHold } from './useInterruptedHold';

jest.mock('../../../feedback/confirm', () => ({ confirm: jest.fn() }));
jest.useFakeTimers();

const onSend = jest.fn();
const onInterrupted = jest.fn();
const vibrate = jest.fn();

const withModalOpen = (cover = null) =>
  render(
    <DeviceContext value={{ vibrate }}>
      <GestureHandlerRootView>
        <ForemostProvider control={<SosButton onSend={onSend} onInterrupted={onInterrupted} />} cover={cover}>
          <View testID="modal">
            <ModalRoot>
              <ForemostControl />
            </ModalRoot>
          </View>
        </ForemostProvider>
      </GestureHandlerRootView>
    </DeviceContext>,
  );

it('sends, with a thud, when the system reports a press of 3 seconds', () => {
  withModalOpen();
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  expect(gesture.config.minDurationMs).toBe(3000);
  act(() => fireGestureHandler(gesture));
  expect(onSend).toHaveBeenCalledTimes(1);
  expect(vibrate).toHaveBeenCalledWith('thud');
  screen.unmount();
  expect(onInterrupted).not.toHaveBeenCalled();
});

it.each([
  ['is sent when its 3 seconds are up', () => {}, 1],
  ['can be called off', (hold) => hold.callOff(), 0],
])('a hold whose screen closes %s', (_, meanwhile, sends) => {
  withModalOpen();
  act(() => screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers.onBegin());
  act(() => jest.advanceTimersByTime(1000));
  screen.unmount();

  const wrapper = ({ children }) => <DeviceContext value={{ vibrate }}>{children}</DeviceContext>;
  const { result } = renderHook(() => useInterruptedHold(onSend), { wrapper });
  act(() => result.current.carryOn(...onInterrupted.mock.lastCall));
  act(() => jest.advanceTimersByTime(1900));
  expect(onSend).not.toHaveBeenCalled();
  act(() => meanwhile(result.current));
  act(() => jest.advanceTimersByTime(100));
  expect(onSend).toHaveBeenCalledTimes(sends);
});

it.each([true, false])(
  'asks someone with a screen reader, and follows their answer of %s',
  async (agreed) => {
    confirm.mockResolvedValue(agreed);
    withModalOpen();
    const activation = { nativeEvent: { actionName: 'activate' } };
    await act(async () => fireEvent(screen.getByRole('button'), 'accessibilityAction', activation));
    expect(onSend).toHaveBeenCalledTimes(agreed ? 1 : 0);
  },
);

it('draws an alert inside the modal that is open, since nothing outside it would be seen', () => {
  withModalOpen(
    <Cover label="SOS">
      <Text>Needs help</Text>
    </Cover>,
  );
  expect(screen.getAllByText('Needs help')).toHaveLength(1);
  expect(within(screen.getByTestId('modal')).getByText('Needs help')).toBeTruthy();
});
