import { NOW } from '../builders';
import { createPhones, DAY_MS, MAYA, MINUTE_MS, shareBothWays } from './dateScenarios';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

const YEAR_9999_OFFSET_MS = Date.parse('9999-06-01') - Date.parse(NOW);

const getPatrol = (phone: SimulatedPhone) => phone.getRecords(MAYA).scout.patrol;

const listDifferences = (receiver: SimulatedPhone, sender: SimulatedPhone) =>
  receiver.compareSnapshot(sender.exportSnapshot()).listedDifferences;

function createSkewedPhones(offsetDayCount: number) {
  const [phone, skewedPhone] = [new SimulatedPhone(), new SimulatedPhone(offsetDayCount * DAY_MS)];
  phone.addScout(MAYA, { patrol: 'Otter' });
  skewedPhone.mergeFrom(phone);
  return { phone, skewedPhone };
}

describe.each([-3650, -3, 3, 3650])('a phone whose clock is off by %i days', (offsetDayCount) => {
  test('sends a correction', () => {
    const { phone, skewedPhone } = createSkewedPhones(offsetDayCount);

    skewedPhone.editScout(MAYA, { patrol: 'Raven' });

    expect(shareBothWays(phone, skewedPhone).map(getPatrol)).toEqual(['Raven', 'Raven']);
  });

  test('receives a correction of its own edit', () => {
    const { phone, skewedPhone } = createSkewedPhones(offsetDayCount);
    skewedPhone.editScout(MAYA, { patrol: 'Raven' });
    phone.mergeFrom(skewedPhone);

    phone.editScout(MAYA, { patrol: 'Heron' });

    expect(shareBothWays(skewedPhone, phone).map(getPatrol)).toEqual(['Heron', 'Heron']);
  });
});

test('a slow phone lists a conflicting edit with the clock as the reason', () => {
  const { phone, skewedPhone } = createSkewedPhones(-3);
  phone.clockOffsetMs += MINUTE_MS;
  phone.editScout(MAYA, { patrol: 'Heron' });
  skewedPhone.editScout(MAYA, { patrol: 'Raven' });

  expect(listDifferences(skewedPhone, phone)).toMatchObject([{ reason: 'futureVersion' }]);
});

describe('an edit made in the year 9999', () => {
  function createPhonesWithFutureEdit() {
    const { first, second, third } = createPhones();
    first.editScout(MAYA, { patrol: 'Otter' });
    second.clockOffsetMs = YEAR_9999_OFFSET_MS;
    second.editScout(MAYA, { patrol: 'Raven' });
    second.clockOffsetMs = MINUTE_MS;
    return { first, second, third };
  }

  test('is restored from a backup with the current time as its version', () => {
    const newPhone = new SimulatedPhone(2 * MINUTE_MS);

    newPhone.mergeSnapshot(createPhonesWithFutureEdit().second.exportSnapshot({ type: 'backup' }));

    expect(newPhone.getRecords(MAYA).scout).toMatchObject({
      patrol: 'Raven',
      updatedAt: newPhone.now,
    });
  });

  test('is a question without a default on both phones', () => {
    const { first, second } = createPhonesWithFutureEdit();
    const expectedDifferences = [{ defaultChoice: null, reason: 'invalidVersion' }];

    expect([listDifferences(first, second), listDifferences(second, first)]).toMatchObject([
      expectedDifferences,
      expectedDifferences,
    ]);
  });

  test('can be replaced on the phone that made it', () => {
    const { first, second } = createPhonesWithFutureEdit();

    second.mergeFrom(first, acceptIncoming);

    expect(shareBothWays(first, second).map(getPatrol)).toEqual(['Otter', 'Otter']);
  });

  test('once accepted, loses to a later edit on a phone that never had it', () => {
    const { first, second, third } = createPhonesWithFutureEdit();
    first.mergeFrom(second, acceptIncoming);
    third.editScout(MAYA, { patrol: 'Heron' });

    expect(listDifferences(first, third)).toMatchObject([{ defaultChoice: 'incoming' }]);
  });

  test('once kept on the phone that made it, is no question on the other', () => {
    const { first, second } = createPhonesWithFutureEdit();

    second.mergeFrom(first, () => 'local');

    expect(listDifferences(first, second)).toMatchObject([{ defaultChoice: 'incoming' }]);
  });
});
