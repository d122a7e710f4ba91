import { flattenTree, getBadgeEdition, type EditionYear } from '@/catalogue';
import { getBadgeRequirement } from '@test/badgeBuilders';
import {
  computeEditionProgress,
  listCompletionTargets,
  listRemainingNumbers,
  listRemainingRequirements,
  type EditionProgress,
} from './requirementProgress';

/** `numbers` is separated by spaces. */
function buildProgress(badgeId: string, year: EditionYear, numbers: string) {
  const edition = getBadgeEdition(badgeId, year);
  const ids = numbers.split(' ').map((number) => getBadgeRequirement(edition, number).id);
  return computeEditionProgress(edition, new Set(ids));
}

function findNode({ children }: EditionProgress, number: string) {
  return flattenTree(children).find(({ requirement }) => requirement.number === number);
}

test('Camping 3b alone meets requirement 3', () => {
  expect(findNode(buildProgress('camping', 2027, '3b'), '3')?.isMet).toBe(true);
});

test('Camping 9a, 9b(2) and 9c do not meet requirement 9', () => {
  const progress = buildProgress('camping', 2027, '9a 9b(2) 9c');

  expect(findNode(progress, '9')).toMatchObject({ isMet: false, metCount: 2, requiredCount: 3 });
  expect(findNode(progress, '9b')).toMatchObject({ isMet: false, metCount: 1, requiredCount: 2 });
});

test('Art 4a, 4c and 4i are 3 of the 4 needed', () => {
  expect(findNode(buildProgress('art', 2027, '4a 4c 4i'), '4')).toMatchObject({
    isMet: false,
    metCount: 3,
    requiredCount: 4,
  });
});

test('Welding 7a alone meets requirement 7 in 2027 but not in 2026', () => {
  expect(findNode(buildProgress('welding', 2027, '7a'), '7')?.isMet).toBe(true);
  expect(findNode(buildProgress('welding', 2026, '7a'), '7')?.isMet).toBe(false);
  expect(findNode(buildProgress('welding', 2026, '7a 7b'), '7')?.isMet).toBe(true);
});

test.each([
  [2026, '1 2 3 4 5', true],
  [2027, '1 2 3 4 5', false],
  [2027, '1 2 3 4 5 6a', true],
  [2027, '1 2 3 4 5 6b', true],
] as const)('Leatherwork of %i with %s has isMet %s', (year, numbers, expectedIsMet) => {
  expect(buildProgress('leatherwork', year, numbers).isMet).toBe(expectedIsMet);
});

test('options beyond the required count add no progress', () => {
  const progress = buildProgress('camping', 2027, '3a 3b 3c');

  expect(findNode(progress, '3')).toMatchObject({ metCount: 1, fraction: 1 });
  expect(progress.fraction).toBeCloseTo(0.1);
});

test('a partly met requirement adds to the fraction but not to the count', () => {
  expect(buildProgress('camping', 2027, '4a')).toMatchObject({ metCount: 0, fraction: 0.05 });
});

test('the remaining numbers name a choice, not its options', () => {
  const progress = buildProgress('camping', 2026, '1 2 3 4 5 6 7 8a 8b 8c 9b(2) 9c');

  expect(listRemainingNumbers(progress)).toEqual(['8d', '9a', '9b', '10']);
});

test('the remaining outline keeps each parent and follows only the option that is begun', () => {
  const progress = buildProgress('archery', 2027, '1 2 3 6 5A(a) 5A(b) 5A(c) 5A(d)');

  expect(listRemainingRequirements(progress).map(({ requirement }) => requirement.number)).toEqual([
    '4',
    '5',
    '5A',
    '5A(e)',
    '5A(f)',
  ]);
});

test('a whole parent is stored as its children, and a choice as itself', () => {
  const requirement = getBadgeRequirement(getBadgeEdition('camping', 2027), '9');

  expect(listCompletionTargets(requirement).map(({ id }) => id)).toEqual([
    '2027:9.a',
    '2026:9.b',
    '2026:9.c',
  ]);
});
