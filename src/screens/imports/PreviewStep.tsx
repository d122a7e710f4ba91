import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { getImportTotals } from '@/domain/imports/importTotals';
import type { PreviewProps } from './previewProps';
import { ScoutsTab } from './ScoutsTab';
import { SkippedRowsTab } from './SkippedRowsTab';
import { SummaryTab } from './SummaryTab';
import { UnapprovedRowsTab } from './UnapprovedRowsTab';

const TAB_NAMES = ['summary', 'scouts', 'unapproved', 'skipped'] as const;

interface PreviewStepProps extends PreviewProps {
  onImport: () => unknown;
  onChooseAnotherFile: () => void;
}

export function PreviewStep({ onImport, onChooseAnotherFile, ...previewProps }: PreviewStepProps) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('summary');
  const { preview } = previewProps;
  const { hasChanges, unapprovedRowCount } = getImportTotals(preview);
  const hasContentByTabName = {
    summary: true,
    scouts: preview.scouts.length > 0,
    unapproved: unapprovedRowCount > 0,
    skipped: preview.skippedRows.length > 0,
  };
  const tabs = TAB_NAMES.filter((name) => hasContentByTabName[name]).map((name) => ({
    value: name,
    label: t(`imports.tabs.${name}`),
  }));
  const importAction = { icon: FileDown, label: t('imports.confirm'), onPress: onImport };
  const chooseFileAction = {
    icon: FolderOpen,
    label: t('imports.chooseAnotherFile'),
    onPress: onChooseAnotherFile,
  };

  return (
    <Screen
      title={t('imports.title')}
      actions={hasChanges && <IconButton {...chooseFileAction} />}
      footer={<Button variant="primary" {...(hasChanges ? importAction : chooseFileAction)} />}
    >
      {tabs.length > 1 && <UnderlineTabs tabs={tabs} value={tabName} onChange={setTabName} />}
      {tabName === 'summary' && (
        <SummaryTab {...previewProps} onShowSkippedRows={() => setTabName('skipped')} />
      )}
      {tabName === 'scouts' && <ScoutsTab scouts={preview.scouts} />}
      {tabName === 'unapproved' && <UnapprovedRowsTab {...previewProps} />}
      {tabName === 'skipped' && <SkippedRowsTab rows={preview.skippedRows} />}
    </Screen>
  );
}
