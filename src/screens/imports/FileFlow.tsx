import type { ComponentType } from 'react';
import { SnapshotFileMerge } from '../sharing/SnapshotFileMerge';
import { CsvImport } from './CsvImport';
import { FileErrorStep } from './FileErrorStep';
import { ProgressStep } from './ProgressStep';
import { useFileSelection } from './useFileSelection';

interface FileFlowProps {
  openedFileUri?: string;
  InitialStep: ComponentType<{ onChooseFile: () => void }>;
}

/** Picks a file and shows the steps for its kind of content. */
export function FileFlow({ openedFileUri, InitialStep }: FileFlowProps) {
  const { selection, chooseFile, progressFraction, cancelReading } =
    useFileSelection(openedFileUri);
  if (progressFraction !== null) {
    return <ProgressStep phase="reading" fraction={progressFraction} onCancel={cancelReading} />;
  }
  switch (selection?.type) {
    case undefined:
      return <InitialStep onChooseFile={chooseFile} />;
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
