import { getImportTotals } from '@/domain/imports/importTotals';
import type { ImportFile } from '@/domain/imports/types';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { SuccessStep } from './SuccessStep';
import { useCsvImport } from './useCsvImport';

interface CsvImportProps {
  fileName: string;
  file: ImportFile;
  onChooseAnotherFile: () => void;
}

export function CsvImport({ fileName, file, onChooseAnotherFile }: CsvImportProps) {
  const { progressFraction, result, ...csvImport } = useCsvImport(file, fileName);
  const stepProps = { fileName, format: file.format, onChooseAnotherFile };
  if (progressFraction !== null) {
    return (
      <ProgressStep phase="writing" fraction={progressFraction} onCancel={csvImport.cancelImport} />
    );
  }
  if (result) {
    return (
      <SuccessStep
        {...stepProps}
        totals={getImportTotals(result.preview)}
        entryId={result.entryId}
        onUndone={csvImport.clearResult}
      />
    );
  }
  return (
    <PreviewStep
      {...stepProps}
      preview={csvImport.preview}
      options={csvImport.options}
      onChangeOptions={csvImport.setOptions}
      onImport={csvImport.startImport}
    />
  );
}
