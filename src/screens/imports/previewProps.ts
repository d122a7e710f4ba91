import type { ImportOptions, ImportPreview } from '@/domain/imports/previewImport';
import type { ImportFormat } from '@/domain/imports/types';

/** The props that the preview step shares with its tabs. */
export interface PreviewProps {
  fileName: string;
  format: ImportFormat;
  preview: ImportPreview;
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
}
