import Mails from 'lucide-react-native/icons/mails';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel, PanelCell } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { FamilyEmailStatus } from '@/domain/records/types';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

interface FamilyEmailSummaryProps {
  /** One for each family; undefined while the family is pending. */
  statuses: readonly (FamilyEmailStatus | undefined)[];
}

export function FamilyEmailSummary({ statuses }: FamilyEmailSummaryProps) {
  const totalCount = statuses.length;
  if (totalCount === 0)
    return (
      <EmptyState
        icon={Mails}
        title={t('families.emptyTitle')}
        message={t('families.emptyMessage')}
      />
    );
  const openedCount = statuses.filter((status) => status === 'opened').length;
  const skippedCount = statuses.filter((status) => status === 'skipped').length;
  return (
    <Panel>
      <PanelCell>
        <AppText variant="title">
          {joinDetails(
            t('families.progress', { openedCount, totalCount }),
            skippedCount > 0 && t('families.skippedCount', { count: skippedCount }),
          )}
        </AppText>
        <ProgressBar
          label={t('families.title')}
          fraction={(openedCount + skippedCount) / totalCount}
        />
        <AppText variant="caption" tone="secondary">
          {t('families.notice')}
        </AppText>
      </PanelCell>
    </Panel>
  );
}
