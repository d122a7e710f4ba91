import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { findPosition, getRank, type Position } from '@/catalogue';
import { Field } from '@/components/forms/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import type { PositionFormValues } from '@/domain/activities/positionTerms';
import { formatFieldError } from '@/formatting/fieldErrors';
import { formatList } from '@/formatting/text';
import { t } from '@/i18n';
import { PositionSheet } from './PositionSheet';

export function PositionField({ control }: { control: Control<PositionFormValues> }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'positionId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const position = findPosition(value);
  const label = t('activities.position.label');

  function formatQualifyingRanks({ qualifyingRankCodes }: Position): string {
    const ranks = formatList(qualifyingRankCodes.map((code) => getRank(code).title));
    return ranks
      ? t('activities.position.countsFor', { ranks })
      : t('activities.position.countsForNone');
  }

  return (
    <Field label={label} errorMessage={formatFieldError(fieldState.error?.message)}>
      <Panel>
        <ListRow
          title={position?.title ?? t('activities.position.choose')}
          titleTone={position ? 'default' : 'accent'}
          detail={position && formatQualifyingRanks(position)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Panel>
      {isSheetOpen && (
        <PositionSheet
          selectedId={value}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
