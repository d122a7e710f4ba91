import { upsertItemRecord } from '@/domain/records/edits';
import { createPhones, MAYA } from './dateScenarios';
import { buildId } from './recordBuilders';
import type { SimulatedPhone } from './SimulatedPhone';

function startChess(phone: SimulatedPhone, startedOn: string, notes: string | null = null): void {
  const fields = {
    badgeId: 'chess',
    startedOn,
    editionYear: null,
    counselorName: null,
    notes,
  };
  phone.commitChanges({
    badgeStarts: [upsertItemRecord('badgeStarts', phone.getRecords(MAYA), fields, phone.now)],
  });
}

describe('the start date of a badge', () => {
  test('stays when another phone starts the badge later', () => {
    const { first, second } = createPhones();
    startChess(first, '2026-07-01');
    startChess(second, '2027-01-05');

    first.mergeFrom(second);

    expect(first.getRecords(MAYA).badgeStarts).toMatchObject([{ startedOn: '2026-07-01' }]);
  });

  test('follows a correction to a later date', () => {
    const { first, second } = createPhones();
    startChess(first, '2026-07-01');
    second.mergeFrom(first);
    startChess(second, '2027-01-05');

    first.mergeFrom(second);

    expect(first.getRecords(MAYA).badgeStarts).toMatchObject([{ startedOn: '2027-01-05' }]);
  });
});

test('after a merge of duplicates is undone, a share of one scout has no notes of the other', () => {
  const { first: phone } = createPhones();
  const otherId = buildId(1);
  phone.addScout(otherId, { firstName: 'Luis' });
  startChess(phone, '2026-07-01', 'Needs large print');
  phone.mergeDuplicateScouts(otherId, MAYA);
  phone.exportSnapshot({ type: 'backup' });
  phone.undoEntry();

  const snapshot = phone.exportSnapshot({
    type: 'scouts',
    scoutIds: new Set([otherId]),
    includesNotes: true,
  });

  expect(JSON.stringify(snapshot)).not.toContain('Needs large print');
});
