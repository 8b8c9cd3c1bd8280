/** A file in the cache that is ready to hand to the system. */
export interface ExportFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. Platforms do not report whether the user shared or cancelled. */
  shareFile(file: ExportFile): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileDialogs {
  /** Saves into a directory that the user picks, never overwriting. Resolves to the name used, or `null` on cancel. */
  saveFile(file: ExportFile): Promise<string | null>;
  /** Resolves to `null` on cancel. */
  pickFile(): Promise<PickedFile | null>;
}

export interface MailMessage {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  attachments: ExportFile[];
}

/** Android cannot tell what the user did in the mail app, so its outcome is always `unknown`. */
export type MailOutcome = 'sent' | 'saved' | 'cancelled' | 'unknown';

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMail(message: MailMessage): Promise<MailOutcome>;
}
