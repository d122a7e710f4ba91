import { buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const [MAYA, DUPLICATE] = [buildId(1), buildId(2)];

/** Both phones have Maya with `notes`. The clock of `second` is ahead. */
function createPhones(notes: string | null) {
  const [first, second] = [new SimulatedPhone(), new SimulatedPhone(60_000)];
  first.addScout(MAYA, { notes });
  second.mergeFrom(first);
  return { first, second };
}

/** Returns the distinct notes of the two phones. */
function shareBothWays(first: SimulatedPhone, second: SimulatedPhone) {
  first.mergeFrom(second);
  second.mergeFrom(first);
  return [...new Set([first, second].map((phone) => phone.getRecords(MAYA).scout.notes))];
}

test('two notes that were written separately are both kept', () => {
  const { first, second } = createPhones(null);
  first.editScout(MAYA, { notes: 'Asthma' });
  second.editScout(MAYA, { notes: 'Bugler' });

  expect(shareBothWays(first, second)).toEqual(['Bugler\nAsthma']);
});

test.each(['Allergic to tree nuts', null])('a note that was changed to %p stays so', (notes) => {
  const { first, second } = createPhones('Allergic to peanuts');
  first.editScout(MAYA, { notes: 'Allergic to peanuts?' });
  first.editScout(MAYA, { notes });

  expect(shareBothWays(first, second)).toEqual([notes]);
});

test('erasing a note keeps a line that the erasing phone never had', () => {
  const { first, second } = createPhones('Bugler');
  first.editScout(MAYA, { notes: 'Bugler\nAsthma' });
  second.editScout(MAYA, { notes: null });

  expect(shareBothWays(first, second)).toEqual(['Asthma']);
});

test('a newer note does not shorten one that its author never had', () => {
  const { first, second } = createPhones(null);
  first.editScout(MAYA, { notes: 'Asthma, peanut allergy' });
  second.editScout(MAYA, { notes: 'Asthma' });

  expect(shareBothWays(first, second)).toEqual(['Asthma, peanut allergy']);
});

test('a line that is written again after its removal is kept', () => {
  const { first, second } = createPhones('Asthma');
  first.editScout(MAYA, { notes: null });
  second.mergeFrom(first);
  first.editScout(MAYA, { notes: 'Asthma' });
  second.editScout(MAYA, { notes: 'Bugler' });

  expect(shareBothWays(first, second)).toEqual(['Bugler\nAsthma']);
});

test.each([
  ['local', 'Asthma'],
  ['incoming', 'Bugler'],
] as const)('choosing the %s note alone holds on both phones', (choice, expectedNotes) => {
  const { first, second } = createPhones(null);
  first.editScout(MAYA, { notes: 'Asthma' });
  second.editScout(MAYA, { notes: 'Bugler' });

  first.mergeFrom(second, () => choice);

  expect(shareBothWays(second, first)).toEqual([expectedNotes]);
});

test('combining two scouts keeps the note that contains the other', () => {
  const { first } = createPhones('Asthma');
  first.addScout(DUPLICATE, { notes: 'Asthma\nPeanut allergy' });

  first.mergeDuplicateScouts(MAYA, DUPLICATE);

  expect(first.getRecords(MAYA).scout.notes).toBe('Asthma\nPeanut allergy');
});

test('a share without notes has no trace of their removed lines', () => {
  const { first } = createPhones('Asthma');
  first.editScout(MAYA, { notes: 'Bugler' });

  const snapshot = first.exportSnapshot({ type: 'scouts', scoutIds: new Set([MAYA]) });

  expect(snapshot.scouts).toMatchObject([{ notes: null, fieldVersions: null }]);
});
