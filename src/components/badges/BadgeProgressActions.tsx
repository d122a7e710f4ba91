import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { hasBadgeRequirements } from '@/catalogue';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { findPartial } from '@/domain/badgeRequirements/attempts';
import type { ScoutRecords } from '@/domain/records/troop';
import { t } from '@/i18n';
import { Button } from '../ui/Button';

export type BadgeRouteName = 'ScoutBadge' | 'BadgeStartForm';

interface BadgeProgressActionsProps {
  records: ScoutRecords;
  badgeId: string;
  onNavigate: (routeName: BadgeRouteName) => void;
}

/** The buttons of the completion sheet that lead to a badge's requirements and start record. */
export function BadgeProgressActions({ records, badgeId, onNavigate }: BadgeProgressActionsProps) {
  const isEarned = getBadgeProgress(records).awardByBadgeId.has(badgeId);
  const isStarted = findPartial(records, badgeId) !== undefined;
  const hasRequirements = hasBadgeRequirements(badgeId);
  return (
    <>
      {hasRequirements && (
        <Button
          icon={ListChecks}
          label={t('badges.detail.tabs.requirements')}
          onPress={() => onNavigate('ScoutBadge')}
        />
      )}
      {!isEarned && !(isStarted && hasRequirements) && (
        <Button
          icon={CircleDashed}
          label={isStarted ? t('activities.badgeStart.edit') : t('activities.badgeStart.start')}
          onPress={() => onNavigate('BadgeStartForm')}
        />
      )}
    </>
  );
}
