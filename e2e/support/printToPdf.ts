import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/**
 * Renders the open print preview as a Letter PDF, closes the preview and returns the page count.
 * Fails when a page overflows, since the extra sheet would have no header.
 */
export async function printToPdf(app: AppPage, outputPath?: string): Promise<number> {
  const html = await app.page.getByTitle('Print preview').getAttribute('srcdoc');
  await app.page.getByRole('dialog', { name: 'Print preview' }).getByRole('button').click();

  const printPage = await app.page.context().newPage();
  await printPage.setContent(html ?? '');
  const pdf = await printPage.pdf({ format: 'Letter', preferCSSPageSize: true, path: outputPath });
  const headerCount = await printPage.locator('header').count();
  await printPage.close();

  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
  expect(pageCount, 'sheets in the PDF, against pages with a header').toBe(headerCount);
  return pageCount;
}
