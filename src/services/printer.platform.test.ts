import { printAsync } from 'expo-print';
import { devicePrinter } from './printer';

jest.mock('expo-print');

function rejectPrintWith(code: string) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('closing the print dialog is not an error', async () => {
  rejectPrintWith('ERR_PRINT_INCOMPLETE');

  await expect(devicePrinter.printHtml('<p></p>')).resolves.toBeUndefined();
});

test('any other print failure rejects', async () => {
  rejectPrintWith('ERR_PRINTING_JOB_FAILED');

  await expect(devicePrinter.printHtml('<p></p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
