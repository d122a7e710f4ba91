import { useController, type FieldValues } from 'react-hook-form';
import { FormTextField, NAME_INPUT_PROPS, type BindingProps } from '@/components/forms/FormFields';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Stack } from '@/components/ui/Stack';
import { getPatrolKey } from '@/domain/scouts/profileFields';
import { listPatrols } from '@/domain/scouts/roster';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';

/** A text field for a patrol's name, with a chip for each existing patrol. */
export function PatrolField<Input extends FieldValues, Output>({
  hint,
  ...bindingProps
}: BindingProps<Input, Output, string> & { hint?: string }) {
  const { value, onChange } = useController(bindingProps).field;
  const patrols = listPatrols(useActiveRoster());

  return (
    <Stack gap="small">
      <FormTextField
        {...bindingProps}
        {...NAME_INPUT_PROPS}
        label={t('scouts.form.patrol')}
        hint={hint}
      />
      {patrols.length > 0 && (
        <ChipGroup isScrollable>
          {patrols.map((patrol) => (
            <Chip
              key={patrol}
              label={patrol}
              isSelected={getPatrolKey(patrol) === getPatrolKey(value)}
              onPress={() => onChange(patrol)}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}
