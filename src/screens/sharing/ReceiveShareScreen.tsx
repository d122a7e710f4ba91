import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useServices } from '@/context/contexts';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { validateSnapshot } from '@/domain/sharing/validateSnapshot';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { isClosedShareState, type ShareFailure } from '@/services/sharing/shareClient';
import { MergeFailureScreen } from './merge/MergeFailureScreen';
import { MergeFlow } from './merge/MergeFlow';
import { ShareFailureCallout } from './ShareCallouts';
import { SnapshotCountsSection } from './SnapshotCountsSection';
import { TransferProgress } from './TransferProgress';
import { useTransfer } from './useTransfer';

export function ReceiveShareScreen({ route }: RouteProps<'ReceiveShare'>) {
  const { code, counts, tabStackKey } = route.params;
  const navigation = useNavigation();
  const { shareClient } = useServices();
  const [failure, setFailure] = useState<ShareFailure | null>(null);
  const { fraction, runTransfer, abortTransfer } = useTransfer();
  // A complete download closes the share, so a retry after a failed write uses this copy.
  const [downloadedSnapshot, setDownloadedSnapshot] = useState<Snapshot | null>(null);

  async function loadSnapshot(): Promise<Snapshot | null> {
    if (downloadedSnapshot || !shareClient) return downloadedSnapshot;
    setFailure(null);
    const result = await runTransfer((options) => shareClient.downloadShare(code, options));
    if (result.failure === 'aborted') return null;
    setFailure(result.failure);
    if (result.failure) return null;
    const snapshot = validateSnapshot(result.value);
    setDownloadedSnapshot(snapshot);
    return snapshot;
  }

  function closeFlow() {
    if (tabStackKey) navigation.dispatch({ ...StackActions.popToTop(), target: tabStackKey });
    navigation.goBack();
  }

  const title = t('sharing.receive.title');
  const retryButton = (
    <Button
      variant="primary"
      label={t('sharing.receive.anotherCode')}
      onPress={() => navigation.goBack()}
    />
  );
  if (failure && isClosedShareState(failure)) {
    return <MergeFailureScreen title={title} reason="closed" retryButton={retryButton} />;
  }
  return (
    <MergeFlow
      title={title}
      loadSnapshot={loadSnapshot}
      isDownloading={fraction !== null}
      isShareConsumed={downloadedSnapshot !== null}
      retryButton={retryButton}
      onDone={closeFlow}
    >
      {failure && <ShareFailureCallout failure={failure} />}
      {fraction === null ? (
        <Callout
          title={t('sharing.receive.noticeTitle', { code })}
          message={t('sharing.merge.explanation')}
        />
      ) : (
        <TransferProgress direction="download" fraction={fraction} onCancel={abortTransfer} />
      )}
      <SnapshotCountsSection counts={counts} />
    </MergeFlow>
  );
}
