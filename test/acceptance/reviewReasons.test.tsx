import { screen } from '@testing-library/react-native';
import { getScoutRecords } from '@/domain/records/troop';
import { NOW } from '../builders';
import { getButton, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createPhones, DAY_MS, MAYA, SCOUT_1A } from '../sharing/dateScenarios';
import { mergeByCode } from '../sharing/sharingInteractions';
import { SimulatedPhone } from '../sharing/SimulatedPhone';
import { readStoredTroop } from '../testStore';

/** Starts the app with the records and the clock of `receiver`, and opens the review of the share of `sender`. */
async function openReview(receiver: SimulatedPhone, sender: SimulatedPhone) {
  const { services, connection } = await renderApp({ scouts: [receiver.getRecords(MAYA)] });
  services.getNow.mockReturnValue(new Date(receiver.now));
  await mergeByCode(services, { ...sender.exportSnapshot(), senderName: 'Dana' });
  return { readMaya: async () => getScoutRecords(await readStoredTroop(connection), MAYA) };
}

test('a date that the sender undid is replaced, and the review says why', async () => {
  const { first: sender, second: receiver } = createPhones();
  sender.backfillRank(MAYA, 'tenderfoot', '2026-06-01');
  sender.completeItem(MAYA, SCOUT_1A, '2024-02-02');
  receiver.mergeFrom(sender);
  sender.undoEntry();
  const { readMaya } = await openReview(receiver, sender);

  expect(screen.getByText(/^Feb 2, 2024 was replaced or taken back/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Scout 1a, Dana, Date unknown$/ })).toBeChecked();
  await pressButton('Merge');

  expect((await readMaya()).requirementCompletions).toContainEqual(
    expect.objectContaining({ requirementId: 'scout.1a', provenance: 'implied' }),
  );
});

describe('a phone whose clock is three days slow', () => {
  function createPhonesWithSlowClock() {
    const [phone, slowPhone] = [new SimulatedPhone(), new SimulatedPhone(-3 * DAY_MS)];
    phone.addScout(MAYA, { patrol: 'Otter' });
    slowPhone.mergeFrom(phone);
    return { phone, slowPhone };
  }

  test('sends a correction, which is the newer change', async () => {
    const { phone, slowPhone } = createPhonesWithSlowClock();
    slowPhone.editScout(MAYA, { patrol: 'Raven' });

    await openReview(phone, slowPhone);

    expect(screen.getByRole('radio', { name: 'Maya · Patrol, Dana, Raven' })).toBeChecked();
  });

  test('receives a correction, with a warning about the clock', async () => {
    const { phone, slowPhone } = createPhonesWithSlowClock();
    phone.editScout(MAYA, { patrol: 'Raven' });
    const { readMaya } = await openReview(slowPhone, phone);

    expect(screen.getByText(/Check the date on both phones/)).toBeOnTheScreen();
    await pressButton('Merge');

    expect((await readMaya()).scout.patrol).toBe('Raven');
  });
});

test('an edit made in the year 9999 must be answered', async () => {
  const { first: receiver, second: sender } = createPhones();
  sender.clockOffsetMs = Date.parse('9999-06-01') - Date.parse(NOW);
  sender.editScout(MAYA, { lastName: 'Okoro' });

  await openReview(receiver, sender);

  expect(getButton('Answer 1 question')).toBeDisabled();
});
