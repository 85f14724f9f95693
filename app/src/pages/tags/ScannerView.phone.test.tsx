import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { DeviceContext } from '../../domain/device';
import { addTexts } from '../../i18n/i18n';
import { tags } from '../../i18n/texts/tags';
import { ScannerView } from './ScannerView';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

addTexts({ tags });

async function openScanner({ nfcState = 'ready', showsSheet = false, consent = 'granted' }) {
  const onScan = jest.fn();
  const device = {
    camera: { askConsent: async () => consent, CodePreview: jest.fn(() => null) },
    nfc: { state: async () => nfcState, showsSheet, listen: jest.fn(), openSwitch: jest.fn() },
    openSettings: jest.fn(),
  };
  await renderAsync(
    <DeviceContext value={device}>
      <ScannerView onScan={onScan} />
    </DeviceContext>,
  );
  return { ...device, onScan, preview: () => device.camera.CodePreview.mock.lastCall[0] };
}

it('says that NFC is off, offers its switch, and still reads QR codes by torchlight', async () => {
  const { nfc, onScan, preview } = await openScanner({ nfcState: 'off' });
  expect(screen.getByText('NFC is switched off. QR codes still work.')).toBeVisible();
  await fireEventAsync.press(screen.getByText('Turn on'));
  expect(nfc.openSwitch).toHaveBeenCalled();

  act(() => preview().onReady({ hasTorch: true }));
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Torch' }));
  expect(preview().torch).toBe(true);
  preview().onCode('PUMP');
  expect(onScan).toHaveBeenCalledWith({ method: 'qr', value: 'PUMP' });
});

it('still reads NFC tags when the camera is refused, and links to the settings', async () => {
  const { nfc, onScan, openSettings } = await openScanner({ consent: 'denied' });
  nfc.listen.mock.lastCall[0].onTag('040A1B');
  expect(onScan).toHaveBeenCalledWith({ method: 'nfc', value: '040A1B' });
  await fireEventAsync.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});

it('leaves the camera uncovered until a tag is asked for, where reading one shows a sheet', async () => {
  const { nfc } = await openScanner({ showsSheet: true });
  expect(nfc.listen).not.toHaveBeenCalled();
  await fireEventAsync.press(screen.getByText('Read NFC tag'));
  expect(nfc.listen).toHaveBeenCalledTimes(1);
});
