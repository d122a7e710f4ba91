import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { countSnapshotRecords, SnapshotError, type Snapshot } from '@/domain/sharing/snapshot';
import { parseSnapshot } from '@/domain/sharing/validateSnapshot';
import { formatInstantDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { MergeFailureScreen } from './merge/MergeFailureScreen';
import { MergeFlow } from './merge/MergeFlow';
import { SnapshotCountsSection } from './SnapshotCountsSection';

interface SnapshotFileMergeProps {
  text: string;
  onChooseAnotherFile: () => void;
}

function tryParseSnapshot(text: string): Snapshot | SnapshotError {
  try {
    return parseSnapshot(text);
  } catch (error) {
    if (error instanceof SnapshotError) return error;
    throw error;
  }
}

/** The whole screen for a picked file whose `text` should be a shared snapshot or a backup. */
export function SnapshotFileMerge({ text, onChooseAnotherFile }: SnapshotFileMergeProps) {
  const navigation = useNavigation();
  const snapshot = useMemo(() => tryParseSnapshot(text), [text]);
  const title = t('imports.title');
  const retryButton = (
    <Button
      variant="primary"
      label={t('imports.chooseAnotherFile')}
      onPress={onChooseAnotherFile}
    />
  );
  if (snapshot instanceof SnapshotError) {
    return <MergeFailureScreen title={title} reason={snapshot.reason} retryButton={retryButton} />;
  }

  const origin = t(
    snapshot.backupSettings ? 'sharing.file.backupTitle' : 'sharing.file.shareTitle',
    {
      date: formatInstantDate(snapshot.createdAt),
    },
  );
  return (
    <MergeFlow
      title={snapshot.backupSettings ? t('sharing.restore.title') : title}
      loadSnapshot={() => Promise.resolve(snapshot)}
      retryButton={retryButton}
      onDone={() => navigation.goBack()}
    >
      <Callout
        title={joinDetails(snapshot.troopName, snapshot.senderName, origin)}
        message={t('sharing.merge.explanation')}
      />
      <SnapshotCountsSection
        title={t('sharing.counts.fileTitle')}
        counts={countSnapshotRecords(snapshot)}
      />
    </MergeFlow>
  );
}
