import { createCompletionCsv } from '@/domain/advancement/completionCsv';
import { planCompletion } from '@/domain/advancement/completions';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { readImportFile } from '@/domain/imports/readTable';
import { createCsvTables } from '@/domain/imports/tables/csvTable';
import { parseRecords } from '@/domain/records/parseRecords';
import { applyChanges, countRecords, EMPTY_TROOP } from '@/domain/records/troop';
import { createSampleTroop } from '../../dev/sample/sampleTroop';
import {
  createScoutbookAdvancementCsv,
  createScoutbookRosterCsv,
} from '../../dev/sample/scoutbookExport';
import { applyPlan, buildScout, buildTroop, NOW, TODAY } from '../builders';
import { getOnlyScout, importText, listCompletions, listScouts } from './importText';

const SCOUT_COUNT = 12;
const LAST_REQUIREMENT = { type: 'requirement', id: 'tenderfoot.11' } as const;
const backfilledScout = buildScout({ backfilledRanks: { tenderfoot: '2026-06-10' } });
const sampleTroop = applyChanges(EMPTY_TROOP, createSampleTroop(SCOUT_COUNT, TODAY));
const advancementCsv = createScoutbookAdvancementCsv(SCOUT_COUNT, TODAY);
const rosterCsv = createScoutbookRosterCsv(SCOUT_COUNT, TODAY);

describe('a Scoutbook export', () => {
  test.each([
    ['after', rosterCsv, advancementCsv],
    ['before', advancementCsv, rosterCsv],
  ])(
    'imported %s the Roster Report gives the exported troop',
    async (_order, firstText, secondText) => {
      const { troop } = await importText(secondText, (await importText(firstText)).troop);

      expect(listCompletions(troop)).toEqual(listCompletions(sampleTroop));
      expect(listScouts(troop)).toMatchObject(
        listScouts(sampleTroop).map(({ birthDate, joinDate, patrol, memberId }) => ({
          birthDate,
          joinDate,
          patrol,
          memberId,
        })),
      );
    },
  );

  test('adds nothing the second time', async () => {
    const firstImport = await importText(advancementCsv);

    const { changes, differences } = await importText(advancementCsv, firstImport.troop);

    expect(countRecords(changes)).toBe(0);
    expect(differences).toEqual([]);
  });

  test('writes the previewed number of valid records', async () => {
    const { changes, differences } = await importText(advancementCsv);

    expect(countRecords(parseRecords(changes))).toBe(differences.length);
  });

  test('stops being parsed when the progress callback rejects', async () => {
    const onProgress = jest.fn((fraction: number) =>
      fraction > 0 ? Promise.reject(new Error('Aborted.')) : Promise.resolve(),
    );

    await expect(
      readImportFile(createCsvTables(advancementCsv), TODAY, onProgress),
    ).rejects.toThrow('Aborted.');
    expect(onProgress).toHaveBeenCalledTimes(2);
  });
});

describe('the CSV export', () => {
  test.each([
    ['a whole troop', sampleTroop],
    [
      'names that need quoting or a formula guard',
      buildTroop([
        buildScout({ firstName: '=Maya, "M"', lastName: "'t Hart", badges: { art: '2024-03-04' } }),
      ]),
    ],
    [
      'two scouts with one name',
      buildTroop(['art', 'chess'].map((id) => buildScout({ badges: { [id]: '2024-03-04' } }))),
    ],
    [
      'items of a newer catalogue',
      buildTroop([
        buildScout({
          badges: { new_badge: '2024-03-04' },
          requirements: { 'scout.99': '2024-03-04' },
        }),
      ]),
    ],
  ])('restores %s on an empty phone', async (_description, sourceTroop) => {
    const { troop } = await importText(createCompletionCsv(sourceTroop));

    expect(listCompletions(troop)).toEqual(listCompletions(sourceTroop));
  });

  test('keeps the date of a rank unknown', async () => {
    const sourceTroop = buildTroop([backfilledScout]);

    const { troop } = await importText(createCompletionCsv(sourceTroop));

    expect(getRankProgress(getOnlyScout(troop)).awards).toMatchObject([
      { dateStatus: 'unknown' },
      { awardedOn: '2026-06-10' },
    ]);
  });

  test('with unknown dates differs in nothing from the phone that made it', async () => {
    const troop = buildTroop([backfilledScout]);

    const { differences } = await importText(createCompletionCsv(troop), troop);

    expect(differences).toEqual([]);
  });

  test.each([
    ['estimated dates', backfilledScout],
    [
      'estimates that an earlier rank date has lowered',
      applyPlan(
        backfilledScout,
        planCompletion(backfilledScout, LAST_REQUIREMENT, '2026-05-01', NOW),
      ),
    ],
  ])('with %s changes nothing on the phone that made it', async (_description, records) => {
    const troop = buildTroop([records]);

    const { changes } = await importText(createCompletionCsv(troop), troop);

    expect(countRecords(changes)).toBe(0);
  });

  test('keeps an estimate on another phone', async () => {
    const { troop } = await importText(createCompletionCsv(buildTroop([backfilledScout])));

    expect(
      getRankProgress(getOnlyScout(troop)).completionByRequirementId.get('tenderfoot.1a'),
    ).toMatchObject({ completedOn: '2026-06-10', provenance: 'estimated' });
  });

  test('is matched by scout_id after a rename', async () => {
    const records = buildScout({ badges: { art: '2024-03-04' } });
    const csv = createCompletionCsv(buildTroop([records])).replace('Maya', 'May');

    const { preview } = await importText(csv, buildTroop([records]));

    expect(preview.matches).toMatchObject([{ target: records.scout, basis: 'id' }]);
  });
});
