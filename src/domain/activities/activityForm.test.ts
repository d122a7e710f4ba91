import { TODAY } from '@test/builders';
import {
  createActivityFormSchema,
  getActivityFormDefaults,
  type ActivityFormInput,
} from './activityForm';

function parseForm(fields: Partial<ActivityFormInput>) {
  return createActivityFormSchema(TODAY).safeParse({
    ...getActivityFormDefaults(undefined, TODAY),
    name: 'Hike',
    ...fields,
  });
}

test.each([
  ['', 0],
  [' 2 ', 2],
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['.75', 0.75],
])('the service hours "%s" parse as %d', (serviceHours, expectedHours) => {
  expect(parseForm({ serviceHours }).data?.serviceHours).toBe(expectedHours);
});

test.each([
  ['serviceHours', '-1', 'invalidServiceHours'],
  ['serviceHours', 'two', 'invalidServiceHours'],
  ['serviceHours', '1,000', 'invalidServiceHours'],
  ['serviceHours', '25', 'excessiveServiceHours'],
  ['nightCount', '1.5', 'invalidNightCount'],
  ['nightCount', '61', 'invalidNightCount'],
  ['occurredOn', '2027-01-10', 'futureDate'],
  ['name', ' ', 'required'],
])('%s "%s" has the error %s', (fieldName, text, expectedCode) => {
  expect(parseForm({ [fieldName]: text }).error?.issues).toMatchObject([
    { path: [fieldName], message: expectedCode },
  ]);
});

test('a longer activity allows more service hours', () => {
  expect(parseForm({ nightCount: '6', serviceHours: '40' }).success).toBe(true);
});

test('a meeting ignores the outing fields, even invalid ones', () => {
  expect(parseForm({ isMeeting: true, nightCount: 'two', serviceHours: '3' }).data).toMatchObject({
    isOutdoor: false,
    nightCount: 0,
    serviceHours: 0,
  });
});
