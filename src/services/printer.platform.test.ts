import { printAsync } from 'expo-print';
import { devicePrinter } from './printer';

jest.mock('expo-print');

function rejectPrintWith(code: string) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('the print dialog gets the orientation and half-inch margins', async () => {
  jest.mocked(printAsync).mockResolvedValue();

  await devicePrinter.printHtml('<p></p>', 'landscape');

  expect(printAsync).toHaveBeenCalledWith({
    html: '<p></p>',
    orientation: 'landscape',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('closing the print dialog is not an error', async () => {
  rejectPrintWith('ERR_PRINT_INCOMPLETE');

  await expect(devicePrinter.printHtml('<p></p>', 'portrait')).resolves.toBeUndefined();
});

test('any other print failure rejects', async () => {
  rejectPrintWith('ERR_PRINTING_JOB_FAILED');

  await expect(devicePrinter.printHtml('<p></p>', 'portrait')).rejects.toThrow(
    'ERR_PRINTING_JOB_FAILED',
  );
});
