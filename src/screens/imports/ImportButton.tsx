import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { listAcceptedDifferences } from '@/domain/reconciliation/planReconciliation';
import { t } from '@/i18n';
import type { TableImportState } from './useTableImport';

export function ImportButton({ state }: { state: TableImportState }) {
  const { comparison, choices } = state.review;
  const hasChanges = useMemo(
    () => listAcceptedDifferences(comparison, choices).length > 0,
    [comparison, choices],
  );
  return (
    <Button
      variant="primary"
      icon={FileDown}
      label={hasChanges ? t('imports.confirm') : t('imports.noneChosen')}
      isDisabled={!hasChanges}
      isBusy={state.isReading}
      onPress={state.startImport}
    />
  );
}
