import { printAsync } from 'expo-print';
import { PAGE_MARGIN_POINTS } from '@/reports/renderers/print/pageStyles';
import type { PageOrientation } from '@/reports/report';
import { hasErrorCode } from './nativeErrors';

export interface Printer {
  /** Opens the system print dialog, which can save a PDF. It also resolves when the user cancels. */
  printHtml: (html: string, orientation: PageOrientation) => Promise<void>;
}

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** Android takes its margins from the HTML's @page rule. */
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const devicePrinter: Printer = {
  async printHtml(html, orientation) {
    try {
      await printAsync({ html, orientation, margins: IOS_MARGINS });
    } catch (error) {
      if (!hasErrorCode(error, CANCELLATION_CODE)) throw error;
    }
  },
};
