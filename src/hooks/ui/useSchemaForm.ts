import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  createFormControl,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';

type SchemaFactory<Input, Output> = () => z.ZodType<Output, Input>;

/** `useForm` would render its screen a second time before the first frame. */
function createForm<Input extends FieldValues, Output>(
  initialFactory: SchemaFactory<Input, Output>,
  defaultValues: DefaultValues<Input>,
) {
  let createSchema = initialFactory;
  return {
    ...createFormControl<Input, unknown, Output>({
      defaultValues,
      resolver: (...resolverArguments) => zodResolver(createSchema())(...resolverArguments),
    }),
    setSchemaFactory: (factory: SchemaFactory<Input, Output>) => {
      createSchema = factory;
    },
  };
}

/**
 * A form validated by the result of `createSchema`, which is too slow to call before the first frame.
 * Every edit revalidates all invalid fields, because an error can be caused by another field, and
 * react-hook-form revalidates only the edited one.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  createSchema: SchemaFactory<Input, Output>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const [{ control, handleSubmit, subscribe, trigger, setSchemaFactory }] = useState(() =>
    createForm(createSchema, defaultValues),
  );
  const { isDirty } = useFormState({ control });

  useEffect(() => setSchemaFactory(createSchema), [createSchema, setSchemaFactory]);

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

  return { control, handleSubmit, isDirty };
}
