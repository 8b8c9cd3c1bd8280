import type { ComponentType } from 'react';
import type { LayoutEngine } from '../document/layout/layoutEngine';
import type { AdProvider } from './interfaces/ads';
import type { ImagePicker, ImageProcessor } from './interfaces/images';
import type { FontLoader, PdfPrinter } from './interfaces/printing';
import type { FileDialogs, MailComposer, ShareSheet } from './interfaces/sharing';
import type { FileStore, KeyValueStore } from './interfaces/storage';
import type { DatePickerProps, HtmlViewProps } from './interfaces/views';

export interface SystemSettings {
  openSettings(): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes it to `AppRoot`. */
export interface Services {
  keyValueStore: KeyValueStore;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  fontLoader: FontLoader;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  layoutEngine: LayoutEngine;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  fileDialogs: FileDialogs;
  mailComposer: MailComposer;
  systemSettings: SystemSettings;
  adProvider: AdProvider;
  /** The view in which `layoutEngine` measures. `RootLayout` mounts it once, beneath the screens. */
  LayoutEngineHost: ComponentType;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
