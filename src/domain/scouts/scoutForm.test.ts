import { buildScout, TODAY } from '@test/builders';
import { createScoutFormSchema, getScoutFormDefaults, type ScoutFormInput } from './scoutForm';

function parseForm(
  fields: Partial<ScoutFormInput>,
  records = buildScout({ badges: { art: '2025-06-01' } }),
) {
  return createScoutFormSchema(TODAY, [], records).safeParse({
    ...getScoutFormDefaults(records.scout),
    ...fields,
  });
}

test('a birth date after a completion is an error', () => {
  expect(parseForm({ birthDate: '2025-06-02' }).error?.issues).toMatchObject([
    { path: ['birthDate'], message: 'afterCompletionDate' },
  ]);
});

test('an unchanged birth date is accepted even when a merged completion precedes it', () => {
  expect(
    parseForm({}, buildScout({ birthDate: '2025-06-02', badges: { art: '2025-06-01' } })).success,
  ).toBe(true);
});

test('a patrol name loses the suffix "Patrol"', () => {
  expect(parseForm({ patrol: 'Otter Patrol ' }).data?.patrol).toBe('Otter');
});
