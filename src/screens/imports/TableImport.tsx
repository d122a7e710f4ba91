import type { ImportFile } from '@/domain/imports/types';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { SuccessStep } from './SuccessStep';
import { useTableImport } from './useTableImport';

interface TableImportProps {
  fileName: string;
  initialFile: ImportFile;
  onChooseAnotherFile: () => void;
  /** Set for a sheet of a workbook that has several. */
  onChooseAnotherSheet?: () => void;
}

export function TableImport({ initialFile, ...stepProps }: TableImportProps) {
  const state = useTableImport(initialFile, stepProps.fileName);
  if (state.writeProgress !== null) {
    return (
      <ProgressStep phase="writing" fraction={state.writeProgress} onCancel={state.cancelImport} />
    );
  }
  if (state.result) {
    return (
      <SuccessStep
        {...stepProps}
        preview={state.preview}
        result={state.result}
        onUndone={state.clearResult}
      />
    );
  }
  return <PreviewStep {...stepProps} state={state} />;
}
