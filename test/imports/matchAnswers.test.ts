import { listAnswerKeys } from '@/domain/imports/matching/matchScouts';
import { applyChanges, type ScoutRecords, type Troop } from '@/domain/records/troop';
import { buildScout, buildTroop } from '../builders';
import { importText } from './importText';

const buildCsv = (name: string, badge = 'Art') => `Name,Badge,Date\n${name},${badge},7/6/2026`;

const foxworth = buildScout({ firstName: 'Maya', lastName: 'Foxworth' });
const lindqvist = buildScout({ firstName: 'Maya', lastName: 'Lindqvist' });

/** Returns the troop after the user has linked `name` to Maya Foxworth. */
async function linkName(name: string, scouts: ScoutRecords[]): Promise<Troop> {
  const scoutDecisions = new Map([[2, { targetId: foxworth.scout.id }]]);
  const { troop, preview } = await importText(buildCsv(name), buildTroop(scouts), {
    scoutDecisions,
  });
  return { ...troop, decisionKeys: new Set(listAnswerKeys(preview.matches)) };
}

async function findTarget(text: string, troop: Troop) {
  return (await importText(text, troop)).preview.matches[0]?.target;
}

test.each(['Maya', 'Bubbles'])('the link of "%s" holds for another file', async (name) => {
  const troop = await linkName(name, [foxworth]);

  expect(await findTarget(buildCsv(name, 'Chess'), troop)).toEqual(foxworth.scout);
});

test('the user is asked again when another scout fits the name', async () => {
  const troop = applyChanges(await linkName('Maya', [foxworth]), { scouts: [lindqvist.scout] });

  expect(await findTarget(buildCsv('Maya'), troop)).toBeNull();
});

test('a choice between two scouts holds only for the same rows', async () => {
  const troop = await linkName('Maya', [foxworth, lindqvist]);

  expect(await findTarget(buildCsv('Maya'), troop)).toEqual(foxworth.scout);
  expect(await findTarget(buildCsv('Maya', 'Chess'), troop)).toBeNull();
});
