import { RadioChips } from '@/components/forms/RadioChips';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import {
  areAudiencesEqual,
  ATTENDEE_AUDIENCE,
  createPatrolAudience,
  TROOP_AUDIENCE,
  type MeetingAudience,
} from '@/domain/activities/meetingAudience';
import { isSamePatrol } from '@/domain/scouts/profileFields';
import { listPatrols } from '@/domain/scouts/roster';
import { formatAudience } from '@/formatting/activities';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';

interface AudienceSheetProps {
  /** Null selects no option. */
  audience: MeetingAudience | null;
  onSelect: (audience: MeetingAudience) => unknown;
  /** Undefined when there are no absences to edit. */
  onEditAbsences: (() => void) | undefined;
  onClose: () => void;
}

/** Chooses who was expected at a meeting. */
export function AudienceSheet({ audience, onSelect, onEditAbsences, onClose }: AudienceSheetProps) {
  const selectedPatrol = audience?.patrol ?? null;
  // The selected patrol may have no members left.
  const patrols = listPatrols(useActiveRoster())
    .filter((patrol) => !isSamePatrol(patrol, selectedPatrol))
    .concat(selectedPatrol ?? [])
    .sort((first, second) => first.localeCompare(second));
  const audiences = [TROOP_AUDIENCE, ...patrols.map(createPatrolAudience), ATTENDEE_AUDIENCE];
  const title = t('activities.audience.title');
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="secondary">{t('activities.audience.hint')}</AppText>
      <RadioChips
        label={title}
        options={audiences.map((option, value) => ({ value, label: formatAudience(option) }))}
        value={audiences.findIndex((option) => areAudiencesEqual(option, audience))}
        onChange={(index) => onSelect(audiences[index] ?? TROOP_AUDIENCE)}
      />
      {onEditAbsences && <Button label={t('activities.absences.edit')} onPress={onEditAbsences} />}
    </Sheet>
  );
}
