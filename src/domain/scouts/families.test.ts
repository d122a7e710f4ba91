import { buildScout } from '@test/builders';
import { familyEmailsSchema, listFamilies, listSharedEmails } from './families';
import type { Roster } from './roster';

const maya = buildScout({ familyEmails: 'ann@example.com, bo@example.com' });
const sibling = buildScout({ firstName: 'Eli', familyEmails: 'Bo@Example.com, ann@example.com' });
const halfSibling = buildScout({
  firstName: 'Kai',
  familyEmails: 'ann@example.com, cy@example.com',
});

function describeFamilies(roster: Roster) {
  return listFamilies(roster).map(({ scouts, emails }) => [
    scouts.map(({ scout }) => scout.firstName),
    emails,
  ]);
}

test('siblings with the same addresses are one family', () => {
  expect(describeFamilies([maya, sibling])).toEqual([
    [
      ['Maya', 'Eli'],
      ['ann@example.com', 'bo@example.com'],
    ],
  ]);
});

test('no family shows a scout to an address that the scout does not have', () => {
  expect(describeFamilies([maya, halfSibling])).toEqual([
    [['Maya', 'Kai'], ['ann@example.com']],
    [['Maya'], ['bo@example.com']],
    [['Kai'], ['cy@example.com']],
  ]);
});

test('a scout without an address is in no family', () => {
  expect(listFamilies([buildScout()])).toEqual([]);
});

test('listSharedEmails keeps only the addresses of every scout', () => {
  expect(listSharedEmails([maya, halfSibling])).toEqual(['ann@example.com']);
  expect(listSharedEmails([maya, buildScout()])).toEqual([]);
});

test.each([
  'ann@example.com, bo@example.com',
  ' Ann@Example.com bo@example.com ann@example.com',
  'ann@example.com;\nbo@example.com;',
  'Ann Okafor <ann@example.com>, "Okafor, Bo" <bo@example.com>',
  'ann@example.com Bo <bo@example.com>',
])('the field text %j is stored as a clean list', (text) => {
  expect(familyEmailsSchema.parse(text)).toBe('ann@example.com, bo@example.com');
});

test('a blank field is stored as null', () => {
  expect(familyEmailsSchema.parse(' ')).toBeNull();
});

test.each(['ann', 'ann@example', 'ann@example.com, bo@', 'ann@example,com'])(
  'the field text %j is invalid',
  (text) => {
    expect(familyEmailsSchema.safeParse(text).error?.issues[0]?.message).toBe('invalidEmails');
  },
);
