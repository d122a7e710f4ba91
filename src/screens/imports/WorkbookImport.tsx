import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { MenuRow } from '@/components/ui/MenuRow';
import { useToday } from '@/context/contexts';
import { readImportFile } from '@/domain/imports/readTable';
import type { WorkbookSheet } from '@/domain/imports/tables/workbook';
import type { ImportFile } from '@/domain/imports/types';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { ProgressStep } from './ProgressStep';
import { TableImport } from './TableImport';
import { useTableReader } from './useTableReader';

interface WorkbookImportProps {
  fileName: string;
  sheets: readonly WorkbookSheet[];
  onChooseAnotherFile: () => void;
}

/** Asks which sheet of a workbook to import. */
export function WorkbookImport({ fileName, sheets, onChooseAnotherFile }: WorkbookImportProps) {
  const today = useToday();
  const { startReading, cancelReading, readProgress } = useTableReader();
  const [openedSheet, setOpenedSheet] = useState<{ name: string; file: ImportFile } | null>(null);

  const openSheet = ({ name, table }: WorkbookSheet) =>
    startReading(
      (onProgress) => readImportFile([table], today, onProgress),
      (file) => setOpenedSheet({ name, file }),
    );

  if (readProgress !== null)
    return <ProgressStep phase="reading" fraction={readProgress} onCancel={cancelReading} />;
  if (openedSheet) {
    return (
      <TableImport
        fileName={joinDetails(fileName, openedSheet.name)}
        initialFile={openedSheet.file}
        onChooseAnotherFile={onChooseAnotherFile}
        onChooseAnotherSheet={() => setOpenedSheet(null)}
      />
    );
  }
  return (
    <Screen
      title={t('imports.title')}
      subtitle={fileName}
      footer={<Button label={t('imports.chooseAnotherFile')} onPress={onChooseAnotherFile} />}
    >
      <PanelList
        header={<Callout title={t('imports.sheets.title')} message={t('imports.sheets.message')} />}
        sections={[{ key: 'sheets', data: sheets }]}
        getRowKey={({ name }) => name}
        renderRow={(sheet) => (
          <MenuRow
            icon={Table}
            title={sheet.name}
            detail={t('imports.sheets.rowCount', { count: sheet.rowCount })}
            onPress={() => openSheet(sheet)}
          />
        )}
      />
    </Screen>
  );
}
