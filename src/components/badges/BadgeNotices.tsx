import { getBadge } from '@/catalogue';
import { getBadgeProgress, getBadgeStatus } from '@/domain/advancement/badgeProgress';
import { findPartial } from '@/domain/badgeRequirements/attempts';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatAttemptDetail, formatAttemptStatus } from '@/formatting/badges';
import { t } from '@/i18n';
import { Callout } from '../ui/Callout';

/** Explains a badge's state on the completion sheet. */
export function BadgeNotices({ records, badgeId }: { records: ScoutRecords; badgeId: string }) {
  const isSatisfied = getBadgeStatus(getBadgeProgress(records), getBadge(badgeId)) === 'satisfied';
  const partial = findPartial(records, badgeId);
  return (
    <>
      {isSatisfied && (
        <Callout
          tone="warning"
          title={t('eligibility.alternativeBadge.title')}
          message={t('eligibility.alternativeBadge.message')}
        />
      )}
      {partial && (
        <Callout title={formatAttemptStatus(partial)} message={formatAttemptDetail(partial)} />
      )}
    </>
  );
}
