import type { AppPage } from './AppPage';

/** Drops a file on the preview, which simulates opening it from another app. */
export async function dropFile({ page }: AppPage, name: string, text: string): Promise<void> {
  await page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.text], file.name));
      document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, text },
  );
}
