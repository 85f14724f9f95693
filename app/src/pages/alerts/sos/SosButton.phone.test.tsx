import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { ForemostControl, ForemostProvider, ModalRoot } from '../../../components/sheet/foremost';
import { DeviceContext } from '../../../domain/device';
import { confirm } from '../../../feedback/confirm';
import { Cover } from '../Cover';
import { SosButton } from './SosButton';

jest.mock('../../../feedback/confirm', () => ({ confirm: jest.fn() }));
jest.useFakeTimers();

const onSend = jest.fn();
const vibrate = jest.fn();

const withModalOpen = (cover = null) =>
  render(
    <DeviceContext value={{ vibrate }}>
      <GestureHandlerRootView>
        <ForemostProvider control={<SosButton onSend={onSend} />} cover={cover}>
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
