import type { FileStore } from '../../src/services/interfaces/storage';
import type { Services } from '../../src/services/Services';
import { createFakeAdProvider } from '../ads.fake';
import { CACHE_ROOT_URI, DOCUMENT_ROOT_URI } from '../fakeDisk';
import { createFakeFileStore } from '../fileStore.fake';
import { createFakeKeyValueStore } from '../keyValueStore.fake';
import { PlaceholderBanner } from '../PlaceholderBanner';
import type { StandInModes } from '../standInModes';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserHtmlView } from './BrowserHtmlView';
import { createBrowserDisk } from './createBrowserDisk';
import { createBrowserImagePicker } from './imagePicker.fake';
import { createBrowserImageProcessor } from './imageProcessor.fake';
import { createBrowserLayoutEngine } from './layoutEngine.fake';
import { localStorageMap } from './localStorageMap';
import { createKeyValueEntries, createPersistentDisk } from './previewStorage';
import { browserFontLoader, createBrowserPdfPrinter } from './printing.fake';
import { createBrowserFileDialogs, createBrowserMailComposer, createBrowserShareSheet } from './sharing.fake';
import { showSystemDialog } from './SystemDialog';

export function createBrowserServices(modes: StandInModes): Services {
  const disk = createBrowserDisk(createPersistentDisk(localStorageMap));

  function createFileStore(rootUri: string): FileStore {
    return { ...createFakeFileStore(modes, disk, rootUri), getUri: (path) => disk.getObjectUri(rootUri + path) };
  }

  return {
    keyValueStore: createFakeKeyValueStore(modes, createKeyValueEntries(localStorageMap)),
    documentFiles: createFileStore(DOCUMENT_ROOT_URI),
    cacheFiles: createFileStore(CACHE_ROOT_URI),
    fontLoader: browserFontLoader,
    imagePicker: createBrowserImagePicker(modes, disk),
    imageProcessor: createBrowserImageProcessor(modes, disk),
    layoutEngine: createBrowserLayoutEngine(modes),
    pdfPrinter: createBrowserPdfPrinter(modes, disk),
    shareSheet: createBrowserShareSheet(modes, disk),
    fileDialogs: createBrowserFileDialogs(modes, disk),
    mailComposer: createBrowserMailComposer(modes, disk),
    systemSettings: {
      openSettings: () => showSystemDialog('System settings', 'In the preview, permissions are set in the dev panel.'),
    },
    adProvider: createFakeAdProvider(modes, {
      BannerView: PlaceholderBanner,
      presentInterstitial: () => showSystemDialog('Advertisement', 'Placeholder for a full-screen ad.'),
    }),
    LayoutEngineHost: () => null,
    HtmlView: BrowserHtmlView,
    DatePicker: BrowserDatePicker,
  };
}
