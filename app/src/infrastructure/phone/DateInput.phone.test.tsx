import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceContext } from '../../domain/device';
import { DateInput } from './DateInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Picker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../components/sheet/Sheet', () => ({ Sheet: 'Sheet' }));
jest.useFakeTimers();

it.each([
  ['date', '2027-03-14', '2027-03-15'],
  ['time', '02:30', '02:35'],
])('opens the system picker at the %s, and reports the choice', (mode, value, chosen) => {
  const onChange = jest.fn();
  render(
    <DeviceContext value={{}}>
      <DateInput mode={mode} value={value} onChange={onChange} accessibilityLabel="Start" caption={value} />
    </DeviceContext>,
  );
  fireEvent.press(screen.getByLabelText('Start'));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('Picker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  const later = new Date(picker.value.getTime() + (24 * 60 + 5) * 60_000);
  act(() => picker.onValueChange({}, later));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  expect(onChange.mock.calls).toEqual([[chosen]]);
});
