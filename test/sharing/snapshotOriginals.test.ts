import { createTombstones, upsertItemRecord } from '@/domain/records/edits';
import { MAX_ORIGINAL_COUNT } from '@/domain/records/fieldSchemas';
import { serializeSnapshot } from '@/domain/sharing/serializeSnapshot';
import { SnapshotError } from '@/domain/sharing/snapshot';
import { validateSnapshot } from '@/domain/sharing/validateSnapshot';
import { buildId } from './recordBuilders';
import {
  createPhonesWithTwoScouts,
  exportScout,
  MAYA_ID,
  mergeMayaAndMia,
  MIA_ID,
} from './separationScenario';
import { SimulatedPhone } from './SimulatedPhone';

let phone: SimulatedPhone;

beforeEach(() => {
  ({ phone } = createPhonesWithTwoScouts());
});

describe('damaged originals', () => {
  const ZOE_ID = buildId(3);

  beforeEach(() => {
    phone.addScout(ZOE_ID, { firstName: 'Zoe' });
    phone.completeBadge(MIA_ID, 'cooking', '2026-02-01');
    mergeMayaAndMia(phone);
  });

  function replaceOriginals(listReplacements: (original: object) => unknown[]) {
    const snapshot = phone.exportSnapshot();
    const badgesEarned = snapshot.badgesEarned.map((row) => ({
      ...row,
      originals: row.originals?.flatMap(listReplacements),
    }));
    return validateSnapshot({ ...snapshot, badgesEarned });
  }

  test.each<[string, (original: object) => unknown[]]>([
    ['an empty list', () => []],
    ['a nested list', (original) => [{ ...original, originals: [original] }]],
    ['a repeated origin', (original) => [original, original]],
    ['another item', (original) => [{ ...original, badgeId: 'hiking' }]],
    [
      'more than MAX_ORIGINAL_COUNT',
      (original) =>
        Array.from({ length: MAX_ORIGINAL_COUNT + 1 }, (_, index) => ({
          ...original,
          scoutId: buildId(index),
        })),
    ],
  ])('%s is invalid', (_name, listReplacements) => {
    expect(() => replaceOriginals(listReplacements)).toThrow(SnapshotError);
  });

  test('validation stops at the first invalid original', () => {
    const readId = jest.fn();
    const secondOriginal = Object.defineProperty({}, 'id', { get: readId, enumerable: true });

    expect(() => replaceOriginals(() => [{}, secondOriginal])).toThrow(SnapshotError);
    expect(readId).not.toHaveBeenCalled();
  });

  test('an original of an unrelated scout gives that scout no record', () => {
    const snapshot = replaceOriginals((original) => [{ ...original, scoutId: ZOE_ID }]);
    const receiver = new SimulatedPhone();

    receiver.mergeSnapshot(snapshot);

    expect([MAYA_ID, ZOE_ID].map((id) => receiver.listBadgeIds(id))).toEqual([['cooking'], []]);
  });

  test('an original with a future date is left out', () => {
    const receiver = new SimulatedPhone();

    receiver.mergeSnapshot(
      replaceOriginals((original) => [{ ...original, earnedOn: '2035-01-01' }]),
    );

    expect(receiver.listBadgeIds(MAYA_ID)).toEqual(['cooking']);
    expect(serializeSnapshot(receiver.exportSnapshot())).not.toContain('2035-01-01');
  });
});

describe('text that the merged scout does not show', () => {
  test('a duplicate’s family email is in no share of that scout', () => {
    phone.editScout(MAYA_ID, { familyEmails: 'okafor@example.org' });
    phone.editScout(MIA_ID, { familyEmails: 'lund@example.org' });
    mergeMayaAndMia(phone);

    expect(serializeSnapshot(exportScout(phone, MAYA_ID))).not.toContain('lund@example.org');
  });

  test('the counselor and notes of a removed badge start are in no snapshot', () => {
    const fields = {
      badgeId: 'cooking',
      startedOn: '2026-02-01',
      editionYear: null,
      counselorName: 'Pat Reyes',
      notes: 'Call first',
    };
    phone.commitChanges({
      badgeStarts: [upsertItemRecord('badgeStarts', phone.getRecords(MAYA_ID), fields, phone.now)],
    });
    phone.commitChanges({
      badgeStarts: [
        upsertItemRecord(
          'badgeStarts',
          phone.getRecords(MIA_ID),
          { ...fields, counselorName: null, notes: null },
          phone.now,
        ),
      ],
    });
    mergeMayaAndMia(phone);
    phone.commitChanges({
      badgeStarts: createTombstones(
        'badgeStarts',
        phone.getRecords(MAYA_ID).badgeStarts,
        phone.now,
      ),
    });

    expect(serializeSnapshot(phone.exportSnapshot())).not.toMatch(/Pat Reyes|Call first/);
  });
});
