import type { FileService } from '@/services/files';

export const browserFiles: FileService = {
  shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),

  // A download leaves no cached copy.
  deleteCachedFiles: () => undefined,
};
