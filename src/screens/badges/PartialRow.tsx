import { useNavigation } from '@react-navigation/native';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { ListRow } from '@/components/ui/ListRow';
import { getAttemptProgress, type BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import { getDisplayName } from '@/domain/scouts/names';
import { formatAttemptStatus } from '@/formatting/badges';

/** Names a scout and what the scout still needs of one badge. */
export function PartialRow({ partial }: { partial: BadgeAttempt }) {
  const navigation = useNavigation();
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
      onPress={() =>
        navigation.navigate(progress ? 'ScoutBadge' : 'BadgeStartForm', {
          scoutId: scout.id,
          badgeId: badge.id,
        })
      }
    />
  );
}
