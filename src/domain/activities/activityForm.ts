import { z } from 'zod';
import type { CalendarDate } from '../dates';
import { createEntryDateSchema, createRequiredTextSchema } from '../formFields';
import { MAX_NAME_LENGTH, MAX_NIGHT_COUNT, MAX_SERVICE_HOURS } from '../records/fieldSchemas';
import type { Activity } from '../records/types';

const HOURS_PER_DAY = 24;

/** Blank text is 0. */
const nightCountSchema = z
  .string()
  .trim()
  .regex(/^\d{0,9}$/, { error: 'invalidNightCount', abort: true })
  .transform(Number)
  .pipe(z.number().max(MAX_NIGHT_COUNT, 'invalidNightCount'));

/** Blank text is 0. The decimal keypad of some regions has a comma instead of a period. */
const serviceHoursSchema = z
  .string()
  .trim()
  .regex(/^(\d{1,9}[.,]?|\d{0,9}[.,]\d{1,2})?$/, { error: 'invalidServiceHours', abort: true })
  .transform((text) => Number(text.replace(',', '.')));

export function createActivityFormSchema(today: CalendarDate) {
  return z
    .object({
      name: createRequiredTextSchema(MAX_NAME_LENGTH),
      occurredOn: createEntryDateSchema(today, null),
      isOutdoor: z.boolean(),
      nightCount: nightCountSchema,
      serviceHours: serviceHoursSchema,
      isConservation: z.boolean(),
    })
    .refine(
      ({ nightCount, serviceHours }) =>
        serviceHours <= Math.min(MAX_SERVICE_HOURS, (nightCount + 1) * HOURS_PER_DAY),
      { path: ['serviceHours'], error: 'excessiveServiceHours' },
    );
}

type ActivityFormSchema = ReturnType<typeof createActivityFormSchema>;
export type ActivityFormInput = z.input<ActivityFormSchema>;
export type ActivityFormValues = z.output<ActivityFormSchema>;

export function getActivityFormDefaults(
  activity: Activity | undefined,
  today: CalendarDate,
): ActivityFormInput {
  return {
    name: activity?.name ?? '',
    occurredOn: activity?.occurredOn ?? today,
    isOutdoor: activity?.isOutdoor ?? true,
    nightCount: activity?.nightCount ? String(activity.nightCount) : '',
    serviceHours: activity?.serviceHours ? String(activity.serviceHours) : '',
    isConservation: activity?.isConservation ?? false,
  };
}
