import { render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { camera } from './camera';
import { photoLibrary } from './photos';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const contextOf = (size) => ({
    resize: contextOf,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format, compress }) => ({ ...size, uri: `${compress}.${format}` }),
    }),
  });
  // A picture's address is its upright size.
  const manipulate = (uri) =>
    contextOf({ width: Number(uri.split('x')[0]), height: Number(uri.split('x')[1]) });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

it('shrinks the longer side to 1600 at 70%, enlarges nothing and keeps to the limit', async () => {
  const assets = ['4000x3000', '3000x4000', '800x600', '10x10'].map((uri) => ({ uri, width: 0, height: 0 }));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  expect(await photoLibrary.pick(3)).toEqual([
    { uri: '0.7.jpeg', width: 1600, height: 1200 },
    { uri: '0.7.jpeg', width: 1200, height: 1600 },
    { uri: '0.7.jpeg', width: 800, height: 600 },
  ]);
});

it('gives no photos when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pick(5)).toEqual([]);
});

it('reports a code once, exactly as it was printed', () => {
  const onCode = jest.fn();
  render(<camera.CodePreview onCode={onCode} />);
  const frames = [
    { data: 'pump' },
    { data: 'pump' },
    { data: null },
    { data: '5550100', raw: 'TEL:5550100' },
  ];
  frames.forEach((frame) => screen.root.props.onBarcodeScanned(frame));
  expect(onCode.mock.calls.flat()).toEqual(['pump', 'TEL:5550100']);
});
