import type { FileService, OutgoingFile, PickedFile } from '@/services/files';

const droppedFilesByUri = new Map<string, File>();

function downloadFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
    // The browser reads the original.
    deleteCopy: () => undefined,
  };
}

export const browserFiles: FileService = {
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => true),

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.click();
    }),

  // Dropping a file on the page simulates opening it from another app.
  subscribeToOpenedFiles(onOpen) {
    function handleDrop(event: DragEvent) {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      const uri = `dropped:${droppedFilesByUri.size}`;
      droppedFilesByUri.set(uri, file);
      onOpen(uri);
    }
    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    document.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },

  openFile(uri) {
    const file = droppedFilesByUri.get(uri);
    return file
      ? Promise.resolve(toPickedFile(file))
      : Promise.reject(new Error(`No dropped file has uri "${uri}".`));
  },

  // A download leaves no cached copy.
  deleteCachedFiles: () => undefined,
};
