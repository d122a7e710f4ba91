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

const inputSchema = z.object({
  name: z.string(),
  occurredOn: z.string(),
  isMeeting: z.boolean(),
  isOutdoor: z.boolean(),
  nightCount: z.string(),
  serviceHours: z.string(),
  isConservation: z.boolean(),
});

/** Replaces the fields that the form hides for a meeting. */
const MEETING_INPUT = { isOutdoor: false, nightCount: '', serviceHours: '', isConservation: false };

export function getMaxServiceHours(nightCount: number): number {
  return Math.min(MAX_SERVICE_HOURS, (nightCount + 1) * HOURS_PER_DAY);
}

export function createActivityFormSchema(today: CalendarDate) {
  const valuesSchema = inputSchema
    .extend({
      name: createRequiredTextSchema(MAX_NAME_LENGTH),
      occurredOn: createEntryDateSchema(today, null),
      nightCount: nightCountSchema,
      serviceHours: serviceHoursSchema,
    })
    .refine(({ nightCount, serviceHours }) => serviceHours <= getMaxServiceHours(nightCount), {
      path: ['serviceHours'],
      error: 'excessiveServiceHours',
    });
  return inputSchema
    .transform((input) => (input.isMeeting ? { ...input, ...MEETING_INPUT } : input))
    .pipe(valuesSchema);
}

type ActivityFormSchema = ReturnType<typeof createActivityFormSchema>;
export type ActivityFormInput = z.input<ActivityFormSchema>;
export type ActivityFormValues = z.output<ActivityFormSchema>;

export function getActivityFormDefaults(
  activity: Partial<Activity> | undefined,
  today: CalendarDate,
): ActivityFormInput {
  return {
    name: activity?.name ?? '',
    occurredOn: activity?.occurredOn ?? today,
    isMeeting: activity?.isMeeting ?? false,
    isOutdoor: activity?.isOutdoor ?? true,
    nightCount: activity?.nightCount ? String(activity.nightCount) : '',
    serviceHours: activity?.serviceHours ? String(activity.serviceHours) : '',
    isConservation: activity?.isConservation ?? false,
  };
}
