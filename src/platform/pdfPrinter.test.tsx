import { printToFileAsync } from 'expo-print';
import { resetNativeFiles, setAvailableDiskSpace, writeCacheFile } from '../../tests/support/nativeFiles';
import { StorageFullError } from '../services/StorageFullError';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const nativePrint = jest.mocked(printToFileAsync);
const REQUEST = { html: '<p>Maya</p>', widthPt: 595, heightPt: 842 };

beforeEach(() => {
  nativePrint.mockReset().mockResolvedValue({ uri: writeCacheFile('print.pdf').uri, numberOfPages: 1 });
});

afterEach(resetNativeFiles);

it('prints at the requested size, without margins or the system font scale', async () => {
  await pdfPrinter.printToFile(REQUEST);

  expect(nativePrint).toHaveBeenCalledWith({
    html: '<p>Maya</p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

it('rejects when the printed file is empty', async () => {
  writeCacheFile('print.pdf', '');

  await expect(pdfPrinter.printToFile(REQUEST)).rejects.toThrow('missing or empty');
});

it('rejects with StorageFullError when printing fails on a full disk', async () => {
  nativePrint.mockRejectedValue(new Error('An error occured while writing the PDF data'));
  setAvailableDiskSpace(0);

  await expect(pdfPrinter.printToFile(REQUEST)).rejects.toBeInstanceOf(StorageFullError);
});

it('starts a second print only after a stalled first print has timed out', async () => {
  nativePrint.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([pdfPrinter.printToFile(REQUEST), pdfPrinter.printToFile(REQUEST)]);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(nativePrint).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([{ status: 'rejected' }, { value: expect.stringMatching(/print\.pdf$/) }]);
});
