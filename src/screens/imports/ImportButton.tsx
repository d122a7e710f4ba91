import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { listAcceptedDifferences } from '@/domain/reconciliation/planReconciliation';
import type { TableImportState } from './useTableImport';

export function ImportButton({ state }: { state: TableImportState }) {
  const { t } = useTranslation();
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
