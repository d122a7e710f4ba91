import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StatusPanel } from '@/components/ui/StatusPanel';
import type { SnapshotErrorReason } from '@/domain/sharing/snapshot';
import { t } from '@/i18n';

interface MergeFailureScreenProps {
  title: string;
  /** `closed` means that the share closed between its preview and its download. */
  reason: SnapshotErrorReason | 'closed';
  retryButton: ReactElement;
}

export function MergeFailureScreen({ title, reason, retryButton }: MergeFailureScreenProps) {
  const key = reason === 'closed' ? 'failures.closed' : (`invalidSnapshot.${reason}` as const);
  return (
    <Screen title={title}>
      <ScrollBody>
        <StatusPanel
          icon={TriangleAlert}
          tone="danger"
          title={t(`sharing.${key}.title`)}
          message={t(`sharing.${key}.message`)}
        >
          {retryButton}
        </StatusPanel>
      </ScrollBody>
    </Screen>
  );
}
