import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findPosition, getRank, POSITIONS, type Position } from '@/catalogue';
import { Field } from '@/components/forms/Field';
import { RadioChips } from '@/components/forms/RadioChips';
import { Sheet } from '@/components/overlays/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import type { PositionFormValues } from '@/domain/activities/positionTerms';
import { formatFieldError } from '@/formatting/fieldErrors';
import { formatList } from '@/formatting/text';

const OPTIONS = POSITIONS.map(({ id, title }) => ({ value: id, label: title }));

export function PositionField({ control }: { control: Control<PositionFormValues> }) {
  const { t } = useTranslation();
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

  function selectPosition(positionId: string) {
    onChange(positionId);
    setIsSheetOpen(false);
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
        <Sheet title={t('activities.position.choose')} onClose={() => setIsSheetOpen(false)}>
          <RadioChips label={label} options={OPTIONS} value={value} onChange={selectPosition} />
        </Sheet>
      )}
    </Field>
  );
}
