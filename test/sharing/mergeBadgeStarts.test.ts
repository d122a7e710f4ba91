import { upsertItemRecord } from '@/domain/records/edits';
import { createPhones, MAYA } from './dateScenarios';
import type { SimulatedPhone } from './SimulatedPhone';

describe('the start date of a badge', () => {
  function startChess(phone: SimulatedPhone, startedOn: string): void {
    const fields = {
      badgeId: 'chess',
      startedOn,
      editionYear: null,
      counselorName: null,
      notes: null,
    };
    phone.commitChanges({
      badgeStarts: [upsertItemRecord('badgeStarts', phone.getRecords(MAYA), fields, phone.now)],
    });
  }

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
