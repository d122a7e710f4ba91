import { printAsync } from 'expo-print';
import { hasErrorCode } from './nativeErrors';

export interface Printer {
  /** Opens the system print dialog, which can save a PDF. It also resolves when the user cancels. */
  printHtml: (html: string) => Promise<void>;
}

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** In points. Android takes its margins from the HTML's @page rule. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const devicePrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: IOS_MARGINS });
    } catch (error) {
      if (!hasErrorCode(error, CANCELLATION_CODE)) throw error;
    }
  },
};
