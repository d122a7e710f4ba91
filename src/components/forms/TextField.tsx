import { Field, type FieldProps } from './Field';
import { TextControl, type TextControlProps } from './TextControl';

export type TextFieldProps = FieldProps & TextControlProps;

export function TextField({ label, hint, errorMessage, ...controlProps }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextControl label={label} isInvalid={Boolean(errorMessage)} {...controlProps} />
    </Field>
  );
}
