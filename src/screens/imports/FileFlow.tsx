import type { ComponentType } from 'react';
import { SnapshotFileMerge } from '../sharing/SnapshotFileMerge';
import { FileErrorStep } from './FileErrorStep';
import { ProgressStep } from './ProgressStep';
import { TableImport } from './TableImport';
import { useFileSelection } from './useFileSelection';
import { WorkbookImport } from './WorkbookImport';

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
    case 'workbook':
      return (
        <WorkbookImport
          key={selection.key}
          fileName={selection.fileName}
          sheets={selection.sheets}
          onChooseAnotherFile={chooseFile}
        />
      );
    case 'table':
      return (
        <TableImport
          key={selection.key}
          fileName={selection.fileName}
          initialFile={selection.file}
          onChooseAnotherFile={chooseFile}
        />
      );
  }
}
