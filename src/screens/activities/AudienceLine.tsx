import { useState } from 'react';
import { FooterValue } from '@/components/forms/FooterValue';
import { RadioChips } from '@/components/forms/RadioChips';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import {
  areAudiencesEqual,
  ATTENDEE_AUDIENCE,
  createPatrolAudience,
  TROOP_AUDIENCE,
  type MeetingAudience,
} from '@/domain/activities/meetingAudience';
import { listPatrols } from '@/domain/scouts/roster';
import { formatAudience } from '@/formatting/activities';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';

interface AudienceLineProps {
  audience: MeetingAudience;
  onChange: (audience: MeetingAudience) => void;
}

/** Says who was expected at a meeting, and opens a sheet that changes it. */
export function AudienceLine({ audience, onChange }: AudienceLineProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const patrolAudiences = listPatrols(useActiveRoster()).map(createPatrolAudience);
  const audiences = [TROOP_AUDIENCE, ...patrolAudiences, ATTENDEE_AUDIENCE];
  const title = t('activities.audience.title');

  function selectAudience(index: number) {
    onChange(audiences[index] ?? audience);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FooterValue
        text={t('activities.audience.summary', { audience: formatAudience(audience) })}
        actionLabel={t('activities.audience.change')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <AppText tone="secondary">{t('activities.audience.hint')}</AppText>
          <RadioChips
            label={title}
            options={audiences.map((option, value) => ({ value, label: formatAudience(option) }))}
            value={audiences.findIndex((option) => areAudiencesEqual(option, audience))}
            onChange={selectAudience}
          />
        </Sheet>
      )}
    </>
  );
}
