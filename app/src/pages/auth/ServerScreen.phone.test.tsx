import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DeviceContext } from '../../domain/device';
import { deviceState } from '../../redux/deviceState';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ServerScreen } from './ServerScreen';

const SERVER = 'https://keyround.example.com';
const connect = ({ serverUrl }) => ({
  call: () =>
    serverUrl === SERVER ? Promise.resolve({ product: 'Keyround' }) : Promise.reject(new Error('No answer')),
});

function connectTo(typed) {
  const store = configureStore({ reducer: deviceState.reducer });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DeviceContext value={{}}>
        <Provider store={store}>
          <ThemeProvider preference="light">
            <ServerScreen connect={connect} />
          </ThemeProvider>
        </Provider>
      </DeviceContext>
    </SafeAreaInsetsContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Server address'), typed);
  fireEvent.press(screen.getByText('Connect'));
  return store;
}

test.each([' Keyround.example.com/ ', `${SERVER}/link#token=abc`])('%j names the server', async (typed) => {
  const store = connectTo(typed);
  await waitFor(() => expect(store.getState().serverUrl).toBe(SERVER));
});

test.each(['keyround.example.org', 'our server'])('%j is not kept', async (typed) => {
  const store = connectTo(typed);
  await screen.findByText(/No Keyround server answered/);
  expect(store.getState().serverUrl).toBeNull();
});
