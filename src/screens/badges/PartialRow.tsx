import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { ListRow } from '@/components/ui/ListRow';
import { getAttemptProgress, type BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import { getDisplayName } from '@/domain/scouts/names';
import { formatAttemptStatus } from '@/formatting/badges';
import { useCreateFlowLink } from '@/hooks/useLinks';

/** Names a scout and what the scout still needs of one badge. */
export function PartialRow({ partial }: { partial: BadgeAttempt }) {
  const createLink = useCreateFlowLink();
  const { scout, badge } = partial;
  const progress = getAttemptProgress(partial);
  return (
    <ListRow
      title={getDisplayName(scout)}
      detail={formatAttemptStatus(partial)}
      detailTone={progress?.isMet ? 'accent' : 'secondary'}
      leading={
        <BadgeMedallion
          badgeId={badge.id}

          fraction={progress?.fraction}
        />
      }
      onPress={createLink(progress ? 'ScoutBadge' : 'BadgeStartForm', {
        scoutId: scout.id,
        badgeId: badge.id,
      })}
    />
  );
}
