import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ContentSharer } from '../sharing';

/** In points. */
const A4_SIZE = { width: 595, height: 842 };

/** The share sheet shows the file's own name, so a temporary file is renamed first. */
async function shareTemporaryFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType });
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
    await shareAsync(file.uri, { mimeType });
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
