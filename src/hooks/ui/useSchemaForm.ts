import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/**
 * A form validated by the result of `createSchema`, which is too slow to call before the first frame.
 * Every edit revalidates all invalid fields, because an error can be caused by another field, and
 * react-hook-form revalidates only the edited one.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  createSchema: () => z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const { control, handleSubmit, formState, subscribe, trigger } = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (...resolverArguments) => zodResolver(createSchema())(...resolverArguments),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          const invalidFieldNames = Object.keys(errors) as FieldPath<Input>[];
          if (invalidFieldNames.length > 0) void trigger(invalidFieldNames);
        },
      }),
    [subscribe, trigger],
  );

  return { control, handleSubmit, isDirty: formState.isDirty };
}
