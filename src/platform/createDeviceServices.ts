import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { Services } from '../services/Services';
import { createFileStore } from './createFileStore';
import { createFontLoader } from './createFontLoader';
import { createImageProcessor } from './createImageProcessor';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { fileDialogs } from './fileDialogs';
import { getFontAsset } from './getFontAsset';
import { imagePicker } from './imagePicker';
import { keyValueStore } from './keyValueStore';
import { mailComposer } from './mailComposer';
import { noOpAdProvider } from './noOpAdProvider';
import { pdfPrinter } from './pdfPrinter';
import { shareSheet } from './shareSheet';
import { createWebViewLayoutEngine } from './webView/createWebViewLayoutEngine';
import { HtmlView } from './webView/HtmlView';

export function createDeviceServices(): Services {
  const { layoutEngine, LayoutEngineHost, evaluateScript } = createWebViewLayoutEngine();
  return {
    layoutEngine,
    LayoutEngineHost,
    keyValueStore,
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    fontLoader: createFontLoader(getFontAsset),
    imagePicker,
    imageProcessor: createImageProcessor(evaluateScript),
    pdfPrinter,
    shareSheet,
    fileDialogs,
    mailComposer,
    systemSettings: { openSettings },
    adProvider: noOpAdProvider,
    HtmlView,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
