export interface HtmlViewProps {
  /** A static document whose viewport tag states `contentWidthPx`. */
  html: string;
  /** The document's layout width in CSS pixels. It is scaled to `width`. */
  contentWidthPx: number;
  /** View size in dp. */
  width: number;
  height: number;
  /** An interactive view scrolls and zooms. Otherwise it ignores touches and is hidden from screen readers. */
  isInteractive?: boolean;
  /** Called each time a new `html` has loaded. */
  onLoad?: () => void;
}

/** The system date picker. It is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onDismiss: () => void;
}
