import type { Services, SystemSettings } from '../src/services/Services';
import { createFakeAdProvider, type FakeAdProvider } from './ads.fake';
import { CACHE_ROOT_URI, DOCUMENT_ROOT_URI, type FakeDisk } from './fakeDisk';
import { createFakeFileDialogs, type FakeFileDialogs } from './fileDialogs.fake';
import { createFakeFileStore, type FakeFileStore } from './fileStore.fake';
import { createFakeImagePicker, type FakeImagePicker } from './imagePicker.fake';
import { createFakeImageProcessor, type FakeImageProcessor } from './imageProcessor.fake';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './keyValueStore.fake';
import { createFakeLayoutEngine } from './layoutEngine.fake';
import { createFakeMailComposer, type FakeMailComposer } from './mailComposer.fake';
import { createFakePdfPrinter, type FakePdfPrinter } from './pdfPrinter.fake';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet.fake';
import { createStandInModes, simulateMode, type StandInModes } from './standInModes';
import { FakeBannerView, FakeDatePicker, FakeHtmlView } from './views.fake';

export interface FakeServices extends Services {
  /** Assign to switch a stand-in: `services.modes.pdfPrinter = 'full'`. */
  modes: StandInModes;
  disk: FakeDisk;
  keyValueStore: FakeKeyValueStore;
  documentFiles: FakeFileStore;
  cacheFiles: FakeFileStore;
  imagePicker: FakeImagePicker;
  imageProcessor: FakeImageProcessor;
  pdfPrinter: FakePdfPrinter;
  shareSheet: FakeShareSheet;
  fileDialogs: FakeFileDialogs;
  mailComposer: FakeMailComposer;
  systemSettings: SystemSettings & { openCount: number };
  adProvider: FakeAdProvider;
}

/** Creates in-memory services for tests. Each fake records what it was given. */
export function createFakeServices(initialModes: Partial<StandInModes> = {}): FakeServices {
  const modes = createStandInModes(initialModes);
  const disk: FakeDisk = new Map();
  const layoutEngine = createFakeLayoutEngine();
  const systemSettings = {
    openCount: 0,
    async openSettings(): Promise<void> {
      systemSettings.openCount += 1;
    },
  };
  return {
    modes,
    disk,
    keyValueStore: createFakeKeyValueStore(modes),
    documentFiles: createFakeFileStore(modes, disk, DOCUMENT_ROOT_URI),
    cacheFiles: createFakeFileStore(modes, disk, CACHE_ROOT_URI),
    fontLoader: { loadFontBase64: async (fileName) => btoa(fileName) },
    imagePicker: createFakeImagePicker(modes, disk),
    imageProcessor: createFakeImageProcessor(modes, disk),
    layoutEngine: {
      async measureBlocks(request) {
        await simulateMode(modes.layoutEngine, 'measureBlocks');
        return layoutEngine.measureBlocks(request);
      },
    },
    pdfPrinter: createFakePdfPrinter(modes, disk),
    shareSheet: createFakeShareSheet(modes, disk),
    fileDialogs: createFakeFileDialogs(modes, disk),
    mailComposer: createFakeMailComposer(modes, disk),
    systemSettings,
    adProvider: createFakeAdProvider(modes, { BannerView: FakeBannerView, presentInterstitial: async () => {} }),
    LayoutEngineHost: () => null,
    HtmlView: FakeHtmlView,
    DatePicker: FakeDatePicker,
  };
}
