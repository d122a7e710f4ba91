import { useTranslation } from 'react-i18next';
import { getBadge } from '@/catalogue';
import { getBadgeProgress, getBadgeStatus } from '@/domain/advancement/badgeProgress';
import { getUnearnedStartByBadgeId } from '@/domain/advancement/badgeStarts';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatBadgeStartDetail } from '@/formatting/activities';
import { formatDate } from '@/formatting/dates';
import { Callout } from '../ui/Callout';

/** Explains a badge's state on the completion sheet. */
export function BadgeNotices({ records, badgeId }: { records: ScoutRecords; badgeId: string }) {
  const { t } = useTranslation();
  const isSatisfied = getBadgeStatus(getBadgeProgress(records), getBadge(badgeId)) === 'satisfied';
  const start = getUnearnedStartByBadgeId(records).get(badgeId);
  return (
    <>
      {isSatisfied && (
        <Callout
          tone="warning"
          title={t('eligibility.alternativeBadge.title')}
          message={t('eligibility.alternativeBadge.message')}
        />
      )}
      {start && (
        <Callout
          title={t('activities.badgeStart.started', { date: formatDate(start.startedOn) })}
          message={formatBadgeStartDetail(start)}
        />
      )}
    </>
  );
}
