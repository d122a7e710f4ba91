import {
  buildCampout,
  buildCompleteScout,
  buildId,
  buildSnapshot,
} from '@test/sharing/recordBuilders';
import {
  COLLECTION_NAMES,
  SCOUT_COLLECTION_NAMES,
  type CollectionName,
} from '../records/collections';
import { serializeSnapshot } from './serializeSnapshot';
import { SnapshotError, type SnapshotErrorReason } from './snapshot';
import { parseSnapshot, validateSnapshot } from './validateSnapshot';

const activity = buildCampout();
const { scout, ...ownedRecords } = buildCompleteScout(activity.id, { id: buildId(5) });
const snapshot = buildSnapshot([{ scout, ...ownedRecords }], [activity]);

function findErrorReason(text: string): SnapshotErrorReason | null {
  try {
    parseSnapshot(text);
    return null;
  } catch (error) {
    if (error instanceof SnapshotError) return error.reason;
    throw error;
  }
}

const replaceFields = (fields: object) => JSON.stringify({ ...snapshot, ...fields });

const replaceRecordFields = (name: CollectionName, fields: object) =>
  replaceFields({ [name]: snapshot[name].map((row) => ({ ...row, ...fields })) });

test('a snapshot with a byte order mark parses unchanged', () => {
  expect(parseSnapshot(`\uFEFF${JSON.stringify(snapshot)}`)).toEqual(snapshot);
});

test('a serialized record has no null or default field', () => {
  expect(serializeSnapshot(snapshot)).not.toMatch(
    /fieldVersions|enteredBy|dateLog|provenance|source/,
  );
});

test('parsing restores the fields that serialization omits', () => {
  expect(parseSnapshot(serializeSnapshot(snapshot))).toEqual(snapshot);
});

test('unknown fields are dropped', () => {
  expect(parseSnapshot(replaceRecordFields('positionTerms', { badgeId: 'cooking' }))).toEqual(
    snapshot,
  );
});

test.each(['{}', '[]', 'null', '{"formatVersion":2,"scouts":[]}'])(
  '%s has an unknown format',
  (text) => {
    expect(findErrorReason(text)).toBe('unknownFormat');
  },
);

test('a newer formatVersion is recognized whatever its records look like', () => {
  expect(findErrorReason(replaceFields({ formatVersion: 3, scouts: {} }))).toBe('newerFormat');
});

test('truncated JSON is invalid', () => {
  expect(findErrorReason(JSON.stringify(snapshot).slice(0, -20))).toBe('invalidContent');
});

test.each(COLLECTION_NAMES)('a snapshot without %s is invalid', (name) => {
  expect(findErrorReason(replaceFields({ [name]: undefined }))).toBe('invalidContent');
});

test.each(COLLECTION_NAMES)('a repeated id in %s is invalid', (name) => {
  expect(findErrorReason(replaceFields({ [name]: [...snapshot[name], ...snapshot[name]] }))).toBe(
    'invalidContent',
  );
});

test.each(SCOUT_COLLECTION_NAMES)('a record of %s for a missing scout is invalid', (name) => {
  expect(findErrorReason(replaceRecordFields(name, { scoutId: buildId(9) }))).toBe(
    'invalidContent',
  );
});

test.each<[CollectionName, object]>([
  ['scouts', { firstName: '' }],
  ['scouts', { updatedAt: '2027-01-10T03:30:00Z' }],
  ['scouts', { fieldVersions: { patrol: 'yesterday' } }],
  ['requirementCompletions', { completedOn: '2026-02-30' }],
  ['activities', { nightCount: -1 }],
  ['attendances', { activityId: buildId(9) }],
])('a record of %s with %j is invalid', (name, fields) => {
  expect(findErrorReason(replaceRecordFields(name, fields))).toBe('invalidContent');
});

test.each([
  ['itself', { id: buildId(6), deleted: true, mergedIntoId: buildId(6) }],
  ['a higher id', { id: buildId(4), deleted: true, mergedIntoId: scout.id }],
  ['a missing scout', { id: buildId(6), deleted: true, mergedIntoId: buildId(1) }],
  ['another scout without being deleted', { id: buildId(6), mergedIntoId: scout.id }],
])('a scout merged into %s is invalid', (_name, fields) => {
  expect(findErrorReason(replaceFields({ scouts: [scout, { ...scout, ...fields }] }))).toBe(
    'invalidContent',
  );
});

test('validation stops at the first invalid record', () => {
  const readId = jest.fn();
  const secondRow = Object.defineProperty({}, 'id', { get: readId, enumerable: true });

  expect(() => validateSnapshot({ ...snapshot, scouts: [{}, secondRow] })).toThrow(SnapshotError);
  expect(readId).not.toHaveBeenCalled();
});
