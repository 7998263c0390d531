import type { ContentSharer } from '../sharing';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

export const webContentSharer: ContentSharer = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  async shareTextFile({ fileName, mimeType, content }) {
    const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
    downloadFile(url, fileName);
    URL.revokeObjectURL(url);
  },
  async sharePdf({ html }) {
    const frame = document.createElement('iframe');
    frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
    frame.setAttribute('aria-hidden', 'true');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve, { once: true });
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
  async shareViewImage(viewRef, fileName) {
    const { captureRef } = await import('react-native-view-shot');
    downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
  },
};
