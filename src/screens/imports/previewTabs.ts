import { hasNameColumn } from '@/domain/imports/columns/layout';
import { listUnansweredMatches, type ImportPreview } from '@/domain/imports/previewImport';

export const TAB_NAMES = ['changes', 'scouts', 'columns', 'skipped'] as const;

export type TabName = (typeof TAB_NAMES)[number];

/** Returns the tab on which the user must act first. */
export function getPriorityTab(preview: ImportPreview): TabName {
  if (!hasNameColumn(preview.file.layout)) return 'columns';
  return listUnansweredMatches(preview).length > 0 ? 'scouts' : 'changes';
}
