import { randomUUID } from 'node:crypto';
import { getRankRequirements, type RankCode } from '@/catalogue';
import { buildScout, NOW } from '@test/builders';
import { getRankProgress } from '../advancement/rankProgress';
import { parseRecords } from './parseRecords';
import { upgradeRecords, type Format1CollectionName, type Format1Row } from './upgradeRecords';
import { getFieldVersion, NO_VERSION } from './versions';

const EDITED_AT = '2026-06-01T00:00:00.000Z';
const IMPORTED_AT = '1970-01-01T00:00:00.000Z';
const BACKFILLED_AT = '1826-07-20T00:00:00.000Z';
const maya = buildScout();

function upgradeRows(name: Format1CollectionName, rows: Format1Row[]) {
  return parseRecords(upgradeRecords((requestedName) => (requestedName === name ? rows : []), NOW));
}

function buildBackfill(rankCode: RankCode, completedOn: string, updatedAt: string): Format1Row[] {
  return getRankRequirements(rankCode).map(({ id: requirementId }) => ({
    id: randomUUID(),
    scoutId: maya.scout.id,
    updatedAt,
    deleted: false,
    requirementId,
    completedOn,
    source: 'individual',
    isBackfilled: true,
  }));
}

test.each([
  [EDITED_AT, 'firstName', EDITED_AT],
  [EDITED_AT, 'patrol', NO_VERSION],
  [IMPORTED_AT, 'firstName', NO_VERSION],
])(
  'a scout with updatedAt %s gives %s the version "%s"',
  (updatedAt, fieldName, expectedVersion) => {
    const { scouts } = upgradeRows('scouts', [{ ...maya.scout, updatedAt }]);

    expect(scouts.map((scout) => getFieldVersion(scout, fieldName))).toEqual([expectedVersion]);
  },
);

test.each([
  { memberId: '½'.repeat(27).normalize('NFKC') },
  { updatedAt: '+010000-01-01T00:00:00.000Z' },
])('a scout with %j, which format 1 could store but not restore, is upgraded', (fields) => {
  expect(upgradeRows('scouts', [{ ...maya.scout, ...fields }]).scouts).toHaveLength(1);
});

test.each([
  [BACKFILLED_AT, 'scout.1a', 'implied'],
  [BACKFILLED_AT, 'tenderfoot.11', 'estimated'],
  [IMPORTED_AT, 'scout.7', 'implied'],
  [IMPORTED_AT, 'tenderfoot.1a', 'estimated'],
  [IMPORTED_AT, 'tenderfoot.11', 'imported'],
])(
  'in a Tenderfoot backfill with updatedAt %s, %s is %s',
  (updatedAt, requirementId, provenance) => {
    const rows = [
      ...buildBackfill('scout', '2025-05-01', updatedAt),
      ...buildBackfill('tenderfoot', '2025-05-01', updatedAt),
    ];

    expect(upgradeRows('requirementCompletions', rows).requirementCompletions).toContainEqual(
      expect.objectContaining({ requirementId, provenance }),
    );
  },
);

test('a backfill later than its rank’s entered last requirement keeps the rank date', () => {
  const rows = buildBackfill('scout', '2025-05-01', BACKFILLED_AT).map((row) =>
    row.requirementId === 'scout.7'
      ? { ...row, completedOn: '2025-01-01', isBackfilled: false, updatedAt: EDITED_AT }
      : row,
  );

  const { requirementCompletions } = upgradeRows('requirementCompletions', rows);

  expect(getRankProgress({ ...maya, requirementCompletions }).awards).toMatchObject([
    { awardedOn: '2025-05-01' },
  ]);
});
