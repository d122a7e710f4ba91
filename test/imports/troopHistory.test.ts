import { planActivitySave } from '@/domain/activities/activityChanges';
import { listAttendeeIds } from '@/domain/activities/attendance';
import { getCampingCounter } from '@/domain/eligibility/campingNights';
import { createRecord, reviseRecord } from '@/domain/records/edits';
import { applyChanges, countRecords } from '@/domain/records/troop';
import { buildActivity } from '../activityBuilders';
import { buildScout, buildTroop, NOW } from '../builders';
import { buildId } from '../sharing/recordBuilders';
import { shareTroop } from '../sharing/shareTroop';
import { joinLines, listCsvFixtures } from './csvText';
import {
  getOnlyScout,
  getScoutByFirstName,
  importFixture,
  importLines,
  importText,
  listScouts,
} from './importText';

const LOG_HEADER = 'Name,Log Type,Date,Nights,Hours,Location/Name';
const TERM_HEADER = 'Name,Position,Start Date,End Date';

test('the scouts file gives join dates, nicknames and family emails', async () => {
  expect(listScouts((await importFixture('scoutbook_scouts.csv')).troop)).toMatchObject([
    {
      joinDate: '2023-04-18',
      nickname: null,
      familyEmails: 'ash.oakhollow@example.com, lee.oakhollow@example.com',
    },
    { joinDate: '2024-03-15', nickname: 'Tavi', familyEmails: 'robin.quillon@example.com' },
  ]);
});

test('a completion records its approver', async () => {
  const { changes } = await importFixture('truncated_record.csv');

  expect(changes.badgesEarned).toMatchObject([
    { enteredBy: 'Pell Ardwick' },
    { enteredBy: 'Pell Ardwick' },
  ]);
});

describe('a file that names the approver of a stored completion', () => {
  const text = 'Name,Badge,Date,Approved By\nMaya,Art,3/4/2024,Pell Ardwick';

  test('adds the name to an imported date, on every phone', async () => {
    const storedTroop = (await importText(text.replace('Pell Ardwick', ''))).troop;

    const { troop, differences } = await importText(text, storedTroop);

    expect(differences).toMatchObject([{ fieldName: 'enteredBy', operation: 'add' }]);
    expect(getOnlyScout(shareTroop(troop, storedTroop)).badgesEarned).toMatchObject([
      { enteredBy: 'Pell Ardwick' },
    ]);
  });

  test('leaves an entered date unchanged', async () => {
    const troop = buildTroop([buildScout({ badges: { art: '2024-03-04' } })]);

    expect((await importText(text, troop)).differences).toEqual([]);
  });
});

test.each(listCsvFixtures().filter((name) => !/cut_off|not_utf8/.test(name)))(
  '%s has no difference the second time',
  async (name) => {
    const { differences, changes } = await importFixture(name, (await importFixture(name)).troop);

    expect(differences).toEqual([]);
    expect(countRecords(changes)).toBe(0);
  },
);

describe('logs', () => {
  test('give one activity for each date and name', async () => {
    expect((await importFixture('scoutbook_logs.csv')).changes.activities).toMatchObject([
      { name: 'Pine Hollow', occurredOn: '2026-10-09', isOutdoor: true, nightCount: 2 },
      { name: 'Food drive', isOutdoor: false, serviceHours: 2.5 },
      { name: 'Ridge loop', isOutdoor: true, nightCount: 0 },
    ]);
  });

  test('give each scout’s own amounts', async () => {
    const { troop } = await importFixture('scoutbook_logs.csv');

    expect(getScoutByFirstName(troop, 'Octavian').attendances).toMatchObject([
      { nightCount: 2 },
      { serviceHours: 2.5 },
    ]);
    expect(getScoutByFirstName(troop, 'Remy').attendances).toMatchObject([{ nightCount: 1 }, {}]);
  });

  test('follow a correction of the activity, except for a scout whose amount differed', async () => {
    const { troop, changes } = await importFixture('scoutbook_logs.csv');
    const values = { ...buildActivity(), ...changes.activities?.[0], nightCount: 3 };
    const attendeeIds = new Set(listAttendeeIds(troop, values.id));
    const entry = { activityId: values.id, values, attendeeIds };
    const plan = planActivitySave(troop, entry, { now: NOW, createId: () => buildId(1) });

    const result = await importFixture('scoutbook_logs.csv', applyChanges(troop, plan.changes));

    expect(
      ['Octavian', 'Remy'].map(
        (name) =>
          getCampingCounter(getScoutByFirstName(result.troop, name), result.troop.activityById)
            .actual,
      ),
    ).toEqual([3, 1]);
  });

  test('give the service at a campout only to those who did it', async () => {
    const { troop } = await importText(
      joinLines(
        LOG_HEADER,
        'Ida,Camping,10/9/2026,2,,Pine',
        'Ida,Service,10/9/2026,,"1,5",Pine',
        'Ida,Service,10/9/2026,,1,Pine',
        'Remy,Camping,10/9/2026,2,,Pine',
      ),
    );

    expect(getScoutByFirstName(troop, 'Ida').attendances).toMatchObject([
      { nightCount: 2, serviceHours: 2.5 },
    ]);
    expect(getScoutByFirstName(troop, 'Remy').attendances).toMatchObject([
      { nightCount: 2, serviceHours: 0 },
    ]);
  });

  test.each([
    ['Hike,,4', { isOutdoor: true, serviceHours: 0 }],
    ['Conservation,,3', { isConservation: true, serviceHours: 3 }],
    ['Cabin camping,2,', { isOutdoor: false, nightCount: 2 }],
  ])('with a Type column read "%s" as %j', async (cells, expectedFields) => {
    const { changes } = await importLines(
      'Name,Project,Date,Type,Nights,Hours',
      `Ida,Pine,10/9/2026,${cells}`,
    );

    expect(changes.activities).toMatchObject([expectedFields]);
  });

  test('join a typed activity with the same date and name', async () => {
    const activity = buildActivity({ name: 'Pine Hollow', occurredOn: '2026-10-09' });

    const { changes } = await importText(
      joinLines(LOG_HEADER, 'Ida,Camping,10/9/2026,1,,PINE HOLLOW'),
      buildTroop([], [activity]),
    );

    expect(changes).toMatchObject({ activities: [], attendances: [{ activityId: activity.id }] });
  });

  test('add nothing again after an activity was renamed', async () => {
    const { troop, changes } = await importFixture('scoutbook_logs.csv');
    const activities = changes.activities?.map((row) =>
      reviseRecord('activities', row, { name: 'Renamed' }, NOW),
    );

    expect(
      (await importFixture('scoutbook_logs.csv', applyChanges(troop, { activities }))).differences,
    ).toEqual([]);
  });

  test.each([
    ['Riding,10/9/2026', 'unknownLogType'],
    ['Camping,,2', 'missingDate'],
    ['Camping,10/9/2026,2.5', 'invalidAmount'],
    ['Service,10/9/2026,,900', 'invalidAmount'],
  ])('report "%s" as %s', async (cells, reason) => {
    expect((await importText(joinLines(LOG_HEADER, `Ida,${cells}`))).skippedRows).toMatchObject([
      { reason },
    ]);
  });
});

describe('the leadership file', () => {
  test('gives terms, and membership is none', async () => {
    const { changes, skippedRows } = await importFixture('scoutbook_leadership.csv');

    expect(changes.positionTerms).toMatchObject([
      { positionId: 'scribe', startedOn: '2026-03-01', endedOn: '2026-08-31' },
      { positionId: 'patrol_leader', endedOn: null },
      { positionId: 'order_of_the_arrow_representative', endedOn: null },
    ]);
    expect(skippedRows).toEqual([]);
  });

  test.each([
    ['ASPL', 'assistant_senior_patrol_leader'],
    ['Asst. Patrol Leader', 'assistant_patrol_leader'],
    ['Chaplain’s Aide', 'chaplain_aide'],
    ['Troop Guide', 'troop_guide'],
    ['Patrol Leader [ Otter] Patrol', 'patrol_leader'],
  ])('reads "%s" as %s', async (title, positionId) => {
    const { changes } = await importText(joinLines(TERM_HEADER, `Ida,${title},3/1/2026`));

    expect(changes.positionTerms).toMatchObject([{ positionId }]);
  });

  test('reads the end date "present" as a current term', async () => {
    const { changes } = await importLines(TERM_HEADER, 'Ida,Scribe,3/1/2026,present');

    expect(changes.positionTerms).toMatchObject([{ endedOn: null }]);
  });

  test('ends a typed term instead of adding another', async () => {
    const records = buildScout();
    const term = createRecord(
      buildId(1),
      { scoutId: records.scout.id, positionId: 'scribe', startedOn: '2026-03-01', endedOn: null },
      NOW,
    );

    const { troop } = await importText(
      joinLines(TERM_HEADER, 'Maya,Scribe,3/1/2026,8/31/2026'),
      buildTroop([{ ...records, positionTerms: [term] }]),
    );

    expect(getOnlyScout(troop).positionTerms).toMatchObject([
      { id: term.id, endedOn: '2026-08-31' },
    ]);
  });

  test('leaves out a Scoutmaster', async () => {
    expect(
      (await importText(joinLines(TERM_HEADER, 'Pell,Scoutmaster,3/1/2020'))).changes.scouts,
    ).toEqual([]);
  });

  test.each([
    ['Grubmaster,3/1/2026', 'unknownPosition'],
    ['Scribe,3/1/2026,2/1/2026', 'endBeforeStart'],
    ['Scribe,3/1/2026,August', 'invalidDate'],
  ])('skips "%s" as %s', async (cells, reason) => {
    const { skippedRows, changes } = await importText(joinLines(TERM_HEADER, `Ida,${cells}`));

    expect(skippedRows).toMatchObject([{ reason }]);
    expect(changes.positionTerms).toEqual([]);
  });
});
