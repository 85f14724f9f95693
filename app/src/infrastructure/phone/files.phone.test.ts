import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';
import { printer } from './printer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ Orientation: {}, printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);
const printout = { name: 'Labels', html: '<p>Pump</p>', paper: 'a4', landscape: true };

beforeEach(() =>
  printToFileAsync.mockImplementation(async () => {
    const pdf = new File(Paths.cache, 'random.pdf');
    pdf.write('%PDF');
    return { uri: pdf.uri };
  }),
);

it('shares the newest content under a name that is safe for a file', async () => {
  for (const content of ['old', 'new'])
    await files.save({ name: 'A/B:1.csv', mimeType: 'text/csv', content });
  expect([sharedFile().name, await sharedFile().text()]).toEqual(['A-B-1.csv', 'new']);
});

it("sends the token with a download, and reports a refusal's status", async () => {
  const message = Platform.select({ android: 'response has status: 401', ios: 'response has status 401' });
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockRejectedValue(new Error(`Unable to download a file: ${message}`));
  const report = { name: 'a.csv', mimeType: 'text/csv', url: 'https://a.example/a', accessToken: 'expired' };
  await expect(files.download(report)).rejects.toMatchObject({ status: 401 });
  expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer expired' });
  expect(shareAsync).not.toHaveBeenCalled();
});

it('takes a cancelled picker, and a document of unknown size and type', async () => {
  const accept = { mimeTypes: ['text/csv'], extensions: ['.csv'] };
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pickDocument(accept)).toBeNull();
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///a', name: 'a.csv' }] });
  expect(await files.pickDocument(accept)).toMatchObject({
    bytes: null,
    part: { type: 'application/octet-stream' },
  });
});

it('shares a PDF of the right paper under its own name', async () => {
  await printer.sharePdf(printout);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 842, height: 595 });
  expect([sharedFile().name, await sharedFile().text()]).toEqual(['Labels.pdf', '%PDF']);
});

it('tells a closed print dialog from a failure', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print(printout)).resolves.toBeUndefined();
  await expect(printer.print(printout)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
