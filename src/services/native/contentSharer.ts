import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ContentSharer } from '../sharing';

/** In points. */
const A4_SIZE = { width: 595, height: 842 };

const MODAL_DISMISSAL_MS = 300;

/**
 * iOS presents the share sheet on the topmost modal. If that is a menu that is closing, its dismissal
 * closes the share sheet instead, and the menu's empty modal stays and blocks every touch.
 */
async function shareFile(file: File, mimeType: string): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
  await shareAsync(file.uri, { mimeType });
}

/** The share sheet shows the file's own name, so a temporary file is renamed first. */
async function shareTemporaryFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareFile(file, mimeType);
}

export const nativeContentSharer: ContentSharer = {
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareFile(file, mimeType);
  },
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE });
    await shareTemporaryFile(uri, fileName, 'application/pdf');
  },
  async shareViewImage(viewRef, fileName) {
    const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    // iOS returns a path and Android a file URI.
    await shareTemporaryFile(location.replace(/^\//, 'file:///'), fileName, 'image/png');
  },
};
