import type { AppPage } from '../../e2e/support/AppPage';

/** Opens the preview's file chooser from the import screen, and picks a file that has `content`. */
export async function chooseBrowserFile(
  app: AppPage,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^(Choose a|Choose another|Import another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
