import type { RouteProps } from '@/navigation/routes';
import { SnapshotFileMerge } from '../sharing/SnapshotFileMerge';
import { CsvImport } from './CsvImport';
import { FileErrorStep } from './FileErrorStep';
import { ProgressStep } from './ProgressStep';
import { StartStep } from './StartStep';
import { useFileSelection } from './useFileSelection';

export function ImportFileScreen({ route }: RouteProps<'ImportFile'>) {
  const { selection, chooseFile, progressFraction, cancelReading } = useFileSelection(
    route.params?.openedFileUri,
  );
  if (progressFraction !== null) {
    return <ProgressStep phase="reading" fraction={progressFraction} onCancel={cancelReading} />;
  }
  switch (selection?.type) {
    case undefined:
      return <StartStep onChooseFile={chooseFile} />;
    case 'rejected':
      return (
        <FileErrorStep
          fileName={selection.fileName}
          error={selection.error}
          onChooseAnotherFile={chooseFile}
        />
      );
    case 'snapshot':
      return (
        <SnapshotFileMerge
          key={selection.key}
          text={selection.text}
          onChooseAnotherFile={chooseFile}
        />
      );
    case 'csv':
      return (
        <CsvImport
          key={selection.key}
          fileName={selection.fileName}
          file={selection.file}
          onChooseAnotherFile={chooseFile}
        />
      );
  }
}
