import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import type { SnapshotErrorReason } from '@/domain/sharing/snapshot';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';

interface MergeFailureScreenProps {
  title: string;
  /** `closed` means that the share closed between its preview and its download. */
  reason: SnapshotErrorReason | 'closed';
  retryButton: ReactElement;
}

export function MergeFailureScreen({ title, reason, retryButton }: MergeFailureScreenProps) {
  const key = reason === 'closed' ? 'failures.closed' : (`invalidSnapshot.${reason}` as const);
  const heading = t(`sharing.${key}.title`);
  useAnnouncement(heading);
  return (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={heading}
          message={t(`sharing.${key}.message`)}
        >
          {retryButton}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
