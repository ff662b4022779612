import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the page margins in the document's CSS, which Android uses.
const IOS_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

/** Returns `{ sharePdf }`, which renders `html` as an A4 PDF and offers it through `shareSheet`. */
export function createPrinter(shareSheet) {
  return {
    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS });
      const printedFile = new File(uri);
      const content = await printedFile.bytes();
      printedFile.delete();
      await shareSheet.shareFile({
        fileName,
        content,
        mimeType: 'application/pdf',
        uniformType: 'com.adobe.pdf',
      });
    },
  };
}
