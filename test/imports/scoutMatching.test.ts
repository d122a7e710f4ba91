import { NEW_SCOUT, type ScoutDecision } from '@/domain/imports/matching/matchScouts';
import { deriveScoutId } from '@/domain/records/ids';
import { countRecords, type Troop } from '@/domain/records/troop';
import { buildScout, buildTroop, type ScoutOptions } from '../builders';
import { buildId } from '../sharing/recordBuilders';
import { createPhoneWithTroop } from '../sharing/shareTroop';
import { buildAdvancementCsv, joinLines } from './csvText';
import {
  getBadgeDates,
  getOnlyScout,
  getScoutByFirstName,
  importFixture,
  importText,
  listScouts,
} from './importText';

const ZOE = { firstName: 'Zoë', lastName: 'Marchbanks' };
const ELI = { firstName: 'Eli', lastName: 'Vandermoor', memberId: '901' };
const NOOR = { id: buildId(2), firstName: 'Noor', lastName: 'Ironwood' };
const BADGE_CSV = buildAdvancementCsv('Merit Badge,Art,3/4/2024,1');

const createTroop = (...scouts: ScoutOptions[]) => buildTroop(scouts.map(buildScout));

/** `decision` is about the first of `lines`. */
function importRoster(troop: Troop, lines: string[], decision: ScoutDecision = {}) {
  const text = joinLines('First Name,Last Name,Member ID,Birth Date,Patrol,Chess', ...lines);
  return importText(text, troop, { scoutDecisions: new Map([[2, decision]]) });
}

test.each<[string, ScoutOptions, string]>([
  ['a member id and a similar name', { firstName: 'Zoey', memberId: '0901' }, 'Zoë,Marchbanks,901'],
  ['a name when the stored scout has no member id', ZOE, 'ZOE, marchbanks,901'],
  ['a name when the row has no member id', { ...ZOE, memberId: '901' }, 'Zoë,Marchbanks'],
  ['a name when the scout is archived', { ...ZOE, archivedOn: '2026-01-01' }, 'Zoë,Marchbanks'],
  ['a hyphenated name', { firstName: 'Hana', lastName: 'Ashgrove Pike' }, 'Hana,Ashgrove-Pike'],
  ['a nickname', { firstName: 'Octavian', lastName: 'Quillon', nickname: 'Tavi' }, 'Tavi,Quillon'],
])('a scout is matched by %s', async (_description, storedScout, line) => {
  const troop = createTroop(storedScout);

  const { preview } = await importRoster(troop, [line]);

  expect(preview.matches).toMatchObject([{ target: getOnlyScout(troop).scout, candidates: [] }]);
});

test.each<[string, ScoutOptions[], string]>([
  ['two scouts have the name', [ZOE, ZOE], 'Zoë,Marchbanks,901'],
  ['the birth dates differ', [{ ...ZOE, birthDate: '2012-12-04' }], 'Zoë,Marchbanks,,12/4/2013'],
  ['the member ids differ', [{ ...ZOE, memberId: '902' }], 'Zoë,Marchbanks,901'],
  ['the member id is another scout’s', [ELI, NOOR], 'Noor,Ironwood,901,,,7/1/2026'],
  [
    'the member id is another scout’s and the name has its own',
    [ELI, { ...NOOR, memberId: '902' }],
    'Noor,Ironwood,901,,,7/1/2026',
  ],
  [
    'the member id is that of a sibling with a similar name',
    [ELI, { ...ELI, firstName: 'Eliza', memberId: '902' }],
    'Eliza,Vandermoor,901,,,7/1/2026',
  ],
])('the user is asked, and nothing is written, when %s', async (_description, scouts, line) => {
  const { preview, changes } = await importRoster(createTroop(...scouts), [line]);

  expect(preview.matches).toMatchObject([{ target: null, candidates: { length: scouts.length } }]);
  expect(countRecords(changes)).toBe(0);
});

test.each<[ScoutOptions, string]>([
  [{ firstName: 'Sam', lastName: 'Ardwick' }, 'Samuel,Ardwick,901'],
  [{ firstName: 'Theo', lastName: 'Thistlewood' }, 'Theo,Thistlewood Jr.,901'],
  [{ firstName: 'Maya' }, 'Maya,Foxworth,901'],
])('the user is asked once whether %j is "%s"', async (storedScout, line) => {
  const troop = createTroop({ ...storedScout, id: buildId(1) });

  const firstImport = await importRoster(troop, [line], { targetId: buildId(1) });
  const secondImport = await importRoster(firstImport.troop, [line]);

  expect(firstImport.preview.matches).toMatchObject([{ candidates: [storedScout] }]);
  expect(secondImport.preview.matches).toMatchObject([{ candidates: [], basis: 'memberId' }]);
});

describe('a decision', () => {
  test('links a row to any scout, without giving away another scout’s member id', async () => {
    const { troop, skippedRows } = await importRoster(
      createTroop(ELI, NOOR),
      ['Noor,Ironwood,901,,,7/1/2026'],
      { targetId: NOOR.id },
    );

    expect(getScoutByFirstName(troop, 'Noor')).toMatchObject({
      scout: { memberId: null },
      badgesEarned: [{ badgeId: 'chess' }],
    });
    expect(skippedRows).toMatchObject([{ scoutName: 'Noor Ironwood', reason: 'sharedMemberId' }]);
  });

  test('makes a matched row a new scout, even when the derived id is taken', async () => {
    const { troop } = await importRoster(createTroop(), ['Zoë,Marchbanks']);

    const result = await importRoster(troop, ['Zoë,Marchbanks'], { targetId: NEW_SCOUT });

    expect(listScouts(result.troop)).toHaveLength(2);
  });

  test('leaves a row out', async () => {
    const { troop } = await importRoster(createTroop(), ['Zoë,Marchbanks', 'Remy'], {
      isIncluded: false,
    });

    expect(listScouts(troop)).toMatchObject([{ firstName: 'Remy' }]);
  });
});

describe('a matched scout’s profile', () => {
  test('has its blank fields filled, without versions', async () => {
    const { troop } = await importRoster(createTroop(ZOE), ['Zoë,Marchbanks,901,4/9/2013']);

    expect(getOnlyScout(troop).scout).toMatchObject({
      memberId: '901',
      birthDate: '2013-04-09',
      fieldVersions: { memberId: null, birthDate: null },
    });
  });

  test('lists each changed value as a difference that keeps this phone’s by default', async () => {
    const troop = createTroop({ ...NOOR, patrol: 'Wolf', birthDate: '2012-12-04' });

    const { differences } = await importRoster(troop, ['Noor,Ironwood,,12/4/2013,Otter'], {
      targetId: NOOR.id,
    });

    expect(differences).toMatchObject([
      { fieldName: 'birthDate', defaultChoice: 'local' },
      { fieldName: 'patrol', defaultChoice: 'local' },
    ]);
  });

  test('does not differ by letter case, accents or a leading zero', async () => {
    const troop = createTroop({ ...ZOE, patrol: 'Wolf', memberId: '0901' });

    expect((await importRoster(troop, ['ZOE,marchbanks,901,,WOLF PATROL'])).differences).toEqual(
      [],
    );
  });
});

describe('within one file', () => {
  test('neither of two members with one name is matched by that name', async () => {
    const { preview } = await importRoster(createTroop(ZOE), [
      'Zoë,Marchbanks,901',
      'Zoë,Marchbanks,902',
    ]);

    expect(preview.matches).toMatchObject([{ target: null }, { target: null }]);
  });

  test('a row without a member id joins the only scout of that name', async () => {
    const { troop } = await importText(`${BADGE_CSV},Tavi,Quillon,Merit Badge,Chess,5/6/2024,1`);

    expect(getBadgeDates(getOnlyScout(troop))).toEqual({ art: '2024-03-04', chess: '2024-05-06' });
  });

  test('two spellings of a last name under one member id are one scout', async () => {
    const { troop } = await importText(
      `${BADGE_CSV}900000001,Tavi,Quilon,Merit Badge,Chess,5/6/2024,1`,
    );

    expect(getOnlyScout(troop).badgesEarned).toHaveLength(2);
  });

  test('a row that fits two scouts is left out', async () => {
    const { preview } = await importRoster(createTroop(), [
      'Zoë,Marchbanks',
      'Zoë,Marchbanks,901',
      'Zoë,Marchbanks,902',
    ]);

    expect(preview.matches[0]).toMatchObject({
      isIncluded: false,
      imported: { exclusionReason: 'ambiguousName' },
    });
  });

  test('a mistyped member id gives no badge to another child', async () => {
    const { troop } = await importText(
      `${BADGE_CSV}900000001,Noor,Ironwood,Merit Badge,Chess,5/6/2024,1`,
    );

    expect(getBadgeDates(getScoutByFirstName(troop, 'Tavi'))).toEqual({ art: '2024-03-04' });
    expect(getScoutByFirstName(troop, 'Noor').scout.memberId).toBeNull();
  });

  test('two names under one member id raise no question the second time', async () => {
    const { troop } = await importFixture('member_name_conflict.csv');

    expect((await importFixture('member_name_conflict.csv', troop)).preview.matches).toMatchObject([
      { basis: 'memberId' },
    ]);
  });
});

test('the rows of two combined scouts go to the kept scout', async () => {
  const csv = `${BADGE_CSV}900000002,Octavian,Quillon,Merit Badge,Art,5/6/2024,1`;
  const phone = createPhoneWithTroop((await importText(csv)).troop);
  phone.mergeDuplicateScouts(deriveScoutId('900000001'), deriveScoutId('900000002'));

  const result = await importText(csv.replaceAll('Art', 'Chess'), phone.troop);

  expect(result.changes.badgesEarned).toMatchObject([
    { scoutId: getOnlyScout(result.troop).scout.id, badgeId: 'chess', earnedOn: '2024-03-04' },
  ]);
});

test.each<[string, ScoutOptions]>([
  ['was typed', { firstName: 'Tavi', lastName: 'Quillon' }],
  ['arrived with only a first name', { id: deriveScoutId('900000001'), firstName: 'Octavian' }],
])('a deleted scout who %s is offered for restoring, not added', async (_description, scout) => {
  const { differences, changes } = await importText(
    BADGE_CSV,
    createTroop({ ...scout, deleted: true }),
  );

  expect(differences).toMatchObject([
    { fieldName: 'deleted', defaultChoice: 'local', reason: 'locallyDeleted' },
  ]);
  expect(countRecords(changes)).toBe(0);
});

test('a scout who was typed by nickname takes the file’s first name', async () => {
  const typedTroop = createTroop({ firstName: 'Tavi', lastName: 'Quillon' });
  const text = joinLines('First Name,Last Name,Nickname', 'Octavian,Quillon,Tavi');

  const { troop } = await importText(text, typedTroop);

  expect(getOnlyScout(troop).scout).toMatchObject({ firstName: 'Octavian', nickname: 'Tavi' });
});
