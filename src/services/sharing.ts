import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Hands content to the share sheet on a phone, and to the clipboard, a download or the print dialog in a browser. */
export interface ContentSharer {
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareTextFile(file: { fileName: string; mimeType: string; content: string }): Promise<void>;
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** Captures the view as a PNG. */
  shareViewImage(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
}
