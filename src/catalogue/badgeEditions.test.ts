import { createHash } from 'node:crypto';
import {
  EDITION_YEARS,
  findEditionByVersion,
  findRequirementByNumber,
  getBadgeEdition,
  MERIT_BADGES,
  type BadgeRequirement,
  type EditionYear,
} from '.';
import { BADGE_FILE_LOADERS } from './badgeFiles';

const BADGE_IDS = Object.keys(BADGE_FILE_LOADERS).sort();

// Stored completions refer to these ids. A changed digest means that some would lose their entry.
const EXPECTED_IDS_BY_YEAR: Record<EditionYear, { count: number; digest: string }> = {
  2026: { count: 4535, digest: '92cbdcaa000e2d96' },
  2027: { count: 4762, digest: '3740dfeea501b086' },
};

function listRequirements(badgeId: string, year: EditionYear) {
  return [...getBadgeEdition(badgeId, year).requirementById.values()];
}

test('each of the 143 current badges has a file', () => {
  const activeIds = MERIT_BADGES.filter(({ active }) => active).map(({ id }) => id);

  expect(activeIds).toHaveLength(143);
  expect(BADGE_IDS).toEqual(expect.arrayContaining(activeIds));
});

describe.each(EDITION_YEARS)('the %i edition', (year) => {
  const listMatchingIds = (isMatch: (requirement: BadgeRequirement) => boolean) =>
    BADGE_IDS.flatMap((badgeId) =>
      listRequirements(badgeId, year)
        .filter(isMatch)
        .map(({ id, path }) => `${badgeId} ${path} ${id}`),
    );

  test('keeps its ids', () => {
    const ids = listMatchingIds(() => true);
    const digest = createHash('sha256').update(ids.join('\n')).digest('hex').slice(0, 16);

    expect({ count: ids.length, digest }).toEqual(EXPECTED_IDS_BY_YEAR[year]);
  });

  test('places each entry of a file in the tree exactly once', () => {
    for (const [badgeId, loadFile] of Object.entries(BADGE_FILE_LOADERS)) {
      const file = loadFile() as { requirements: Partial<Record<EditionYear, string>>[] };
      const expectedPaths = file.requirements.flatMap((entry) => entry[year] ?? []).sort();
      const paths = new Set(listRequirements(badgeId, year).map(({ path }) => path));

      expect([badgeId, ...[...paths].sort()]).toEqual([badgeId, ...expectedPaths]);
    }
  });

  test('numbers the top-level requirements from 1 without gaps', () => {
    const invalidIds = BADGE_IDS.filter((badgeId) =>
      getBadgeEdition(badgeId, year).requirements.some(
        ({ path }, index) => path !== `${index + 1}`,
      ),
    );

    expect(invalidIds).toEqual([]);
  });

  test('gives each choice more options than it needs', () => {
    expect(
      listMatchingIds(
        ({ choiceCount, children }) =>
          choiceCount !== null && (choiceCount < 1 || choiceCount >= children.length),
      ),
    ).toEqual([]);
  });

  test('has no empty, overlong, clipped or placeholder label', () => {
    expect(
      listMatchingIds(({ label }) => /^.{0,2}$|.{201}|(…|\.\.\.)$|^Requirement \d/.test(label)),
    ).toEqual([]);
  });
});

test('each badge has a one-sentence summary and an official page', () => {
  for (const badgeId of BADGE_IDS) {
    const { summary, url } = getBadgeEdition(badgeId, 2027);

    expect(summary).toMatch(/^[A-Z].{15,140}\.$/);
    expect(url).toMatch(/^https:\/\/www\.scouting\.org\/[a-z/-]+$/);
  }
});

test('an entry of one edition is ordered by its number, not by its index in the file', () => {
  const children = findRequirementByNumber(getBadgeEdition('camping', 2026), '9')?.children;

  expect(children?.map(({ id }) => id)).toEqual(['2026:9.a', '2026:9.b', '2026:9.c']);
});

test.each([
  ['camping', '9.b', '9b', '9b'],
  ['camping', '9.b.4', '9b(4)', '(4)'],
  ['archery', '5.A.f.1', '5A(f)(1)', '(1)'],
  ['american_business', '4.item1', '4•1', '•'],
])('%s %s is shown as %s, and as %s below its parent', (badgeId, path, number, shortNumber) => {
  expect(listRequirements(badgeId, 2026)).toContainEqual(
    expect.objectContaining({ path, number, shortNumber }),
  );
});

test.each([
  ['camping', '9b(4)', '9.b.4'],
  ['camping', '9b[4]', '9.b.4'],
  ['camping', ' #9B4. ', '9.b.4'],
  ['camping', '10', '10'],
  ['archery', '5a Opt A', '5.A.a'],
  ['archery', '5f[1] Option B', '5.B.f.1'],
  ['rifle_shooting', '2c Opt B', '2.b.c'],
  ['archery', '5a', undefined],
  ['camping', '9b(7)', undefined],
  ['camping', '9b, 4', undefined],
  ['camping', '', undefined],
])('%s "%s" has the path %s', (badgeId, typedNumber, expectedPath) => {
  expect(findRequirementByNumber(getBadgeEdition(badgeId, 2026), typedNumber)?.path).toBe(
    expectedPath,
  );
});

test.each([
  ['camping', 2023, undefined],
  ['camping', 2024, 2026],
  ['camping', 2027, 2027],
  ['camping', 2028, undefined],
  ['chess', 2013, undefined],
  ['computers', 2026, undefined],
])('%s version %i is the edition %s', (badgeId, versionYear, expectedYear) => {
  expect(findEditionByVersion(badgeId, versionYear)?.year).toBe(expectedYear);
});
