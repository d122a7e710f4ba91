// Binds the field components to react-hook-form.
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { formatFieldError } from '@/formatting/fieldErrors';
import { Panel } from '../ui/Panel';
import { CheckboxRow } from './Checkbox';
import { DateField, type DateFieldProps } from './DateField';
import { TextField, type TextFieldProps } from './TextField';

export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export interface BindingProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BindingProps<Input, Output, string> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={formatFieldError(fieldState.error?.message)}
    />
  );
}

interface FormDateFieldProps extends Pick<DateFieldProps, 'label' | 'hint' | 'suggestedDate'> {
  isOptional?: boolean;
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...fieldProps
}: BindingProps<Input, Output, string | null> & FormDateFieldProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={value}
      onChange={onChange}
      onClear={isOptional ? () => onChange(null) : undefined}
      errorMessage={formatFieldError(fieldState.error?.message)}
    />
  );
}

export function FormCheckbox<Input extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BindingProps<Input, Output, boolean> & { title: string; detail: string }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Panel>
      <CheckboxRow
        {...rowProps}
        isChecked={value}
        isHighlighted={false}
        onPress={() => onChange(!value)}
      />
    </Panel>
  );
}
