import { useEffect, useState } from 'react';
import { useServices } from '@/context/contexts';

/** Holds the URI of a file that another app opened in this one, until a screen can show it. */
export function useOpenedFile() {
  const { files } = useServices();
  const [openedFileUri, setOpenedFileUri] = useState<string | null>(null);
  useEffect(() => files.subscribeToOpenedFiles(setOpenedFileUri), [files]);
  return { openedFileUri, clearOpenedFile: () => setOpenedFileUri(null) };
}
