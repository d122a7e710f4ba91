import dayjs from 'dayjs';
import { unparse } from 'papaparse';
import { getBadge, getRankRequirements, MERIT_BADGES, RANKS, type Rank } from '@/catalogue';
import { findRankAward, getRankProgress } from '@/domain/advancement/rankProgress';
import type { CalendarDate } from '@/domain/dates';
import { applyChanges, EMPTY_TROOP, type ScoutRecords } from '@/domain/records/troop';
import { createRandom, type Random } from './random';
import { createSampleTroop } from './sampleTroop';

const ADVANCEMENT_HEADER =
  'BSA Member ID, First Name, Middle Name, Last Name, Advancement Type, Advancement, Version, Date Completed, Approved, Awarded, Marked Completed By, Marked Completed Date, Counselor Approved By, Counselor Approved Date, Leader Approved By, Leader Approved Date, Awarded By, Awarded Date ';
const NEWLINE = '\r\n';
const LEADER_NAME = 'Pell Ardwick';
const RANDOM_SEED = 2026;

/** Scoutbook lists every requirement of a badge that a scout has opened, dated or not. */
const BADGE_REQUIREMENT_NUMBERS = ['1', '2', '3', '4', '5', '6', '7', '8'].flatMap((number) =>
  ['a', 'b', 'c', 'd', 'e', 'f'].map((letter) => number + letter),
);

interface ExportRow {
  type: string;
  advancement: string;
  version?: string;
  date?: CalendarDate | null;
  isUnapproved?: boolean;
  presentedOn?: CalendarDate;
}

const formatLine = (cells: readonly (string | null)[]) =>
  unparse([cells.map((cell) => cell ?? '')], { quotes: true });
const formatDate = (date?: CalendarDate | null) => (date ? dayjs(date).format('MM/DD/YYYY') : '');
const formatFlag = (date: string) => (date ? 'True' : 'False');
const formatSignature = (date: string) => [date && LEADER_NAME, date];

function findPresentationDate({ awardSteps }: ScoutRecords, awardId: string) {
  return awardSteps.find((row) => row.awardId === awardId && row.step === 'presentation')
    ?.completedOn;
}

function listRankRows(records: ScoutRecords, { code, title }: Rank): ExportRow[] {
  const progress = getRankProgress(records);
  const isUpperRank = ['star', 'life', 'eagle'].includes(code);
  const name = isUpperRank ? `${title} Scout Rank` : `${title} Rank`;
  const requirementRows = getRankRequirements(code).flatMap(({ id, number }) => {
    const row = { type: `${name} Requirements`, advancement: number };
    const datedRow = { ...row, date: progress.completionByRequirementId.get(id)?.completedOn };
    return isUpperRank ? [datedRow] : [datedRow, { ...row, version: '2016' }];
  });
  const date = findRankAward(progress, code)?.awardedOn;
  const presentedOn = findPresentationDate(records, code);
  return [{ type: 'Rank', advancement: name, date, presentedOn }, ...requirementRows];
}

function listBadgeRows(
  badgeId: string,
  badgeFields: Partial<ExportRow>,
  requirementDate: CalendarDate | null,
  datedRequirementCount: number,
): ExportRow[] {
  const name = getBadge(badgeId).name.replaceAll(',', ';');
  return [
    { type: 'Merit Badges', advancement: `${name} MB`, ...badgeFields },
    ...BADGE_REQUIREMENT_NUMBERS.map((advancement, index) => ({
      type: `${name} Merit Badge Requirements`,
      advancement,
      date: index < datedRequirementCount ? requirementDate : null,
    })),
  ];
}

function listScoutRows(records: ScoutRecords, random: Random): ExportRow[] {
  const { joinDate } = records.scout;
  const unearnedBadges = MERIT_BADGES.filter(
    ({ id }) => random.getBoolean(6) && !records.badgesEarned.some((row) => row.badgeId === id),
  );
  return [
    { type: 'Rank', advancement: 'Arrow of Light Rank', date: joinDate },
    ...RANKS.flatMap((rank) => listRankRows(records, rank)),
    ...records.badgesEarned.flatMap(({ badgeId, earnedOn: date }) => {
      const presentedOn = findPresentationDate(records, badgeId);
      return listBadgeRows(badgeId, { date, presentedOn }, date, random.getInteger(0, 48));
    }),
    ...unearnedBadges.flatMap(({ id }) => {
      const badgeFields = random.getBoolean(6) ? { date: joinDate, isUnapproved: true } : {};
      return listBadgeRows(id, badgeFields, joinDate, random.getInteger(0, 16));
    }),
    { type: 'Sample Award Requirements', advancement: 'First line:\n\nsecond line' },
  ];
}

function formatAdvancementLine({ scout }: ScoutRecords, row: ExportRow): string {
  const completedDate = formatDate(row.date);
  const approvedDate = row.isUnapproved ? '' : completedDate;
  const awardedDate = formatDate(row.presentedOn);
  return formatLine([
    ...[scout.memberId, scout.firstName, '', scout.lastName],
    ...[row.type, row.advancement, row.version ?? '2022', completedDate],
    ...[approvedDate, awardedDate].map(formatFlag),
    ...[completedDate, '', approvedDate, awardedDate].flatMap(formatSignature),
  ]);
}

/** An award record that stops inside a quoted field, as in real exports. */
function formatTruncatedLine({ scout }: ScoutRecords): string {
  const nameCells = [scout.memberId, scout.firstName, '', scout.lastName];
  return `${formatLine([...nameCells, 'Sample Award Requirements'])},"This text stops;\n\nin the mid`;
}

function listSampleScouts(scoutCount: number, today: CalendarDate): ScoutRecords[] {
  return [
    ...applyChanges(EMPTY_TROOP, createSampleTroop(scoutCount, today)).recordsByScoutId.values(),
  ];
}

/** Returns `createSampleTroop(scoutCount, today)` as a 2026 Scoutbook advancement export. */
export function createScoutbookAdvancementCsv(scoutCount: number, today: CalendarDate): string {
  const random = createRandom(RANDOM_SEED);
  const lines = listSampleScouts(scoutCount, today).flatMap((records, index) => [
    ...(index % 2 === 0 ? [formatTruncatedLine(records)] : []),
    ...listScoutRows(records, random).map((row) => formatAdvancementLine(records, row)),
  ]);
  return [ADVANCEMENT_HEADER, ...lines, ''].join(NEWLINE);
}

/** Returns the scouts of `createSampleTroop(scoutCount, today)` as a Scoutbook Roster Report. */
export function createScoutbookRosterCsv(scoutCount: number, today: CalendarDate): string {
  const nameHeadings = [' ', 'First Name', 'Last Name', 'BSA Number'];
  const youthRows = listSampleScouts(scoutCount, today).flatMap(({ scout }, index) => [
    [
      ...[String(index + 1), scout.firstName, scout.lastName, scout.memberId],
      ...[formatDate(scout.birthDate), formatDate(scout.joinDate), scout.patrol, 'Robin Ardwick'],
    ],
    [' ', '', '', '', '', '', '', 'Alex Ardwick'],
  ]);
  const rows = [
    [' ', 'ADULT MEMBERS'],
    [...nameHeadings, 'Positions (Tenure)'],
    ['1', 'Pell', 'Ardwick', '700000001', 'Scoutmaster (4y)'],
    [' ', 'YOUTH MEMBERS'],
    [...nameHeadings, 'Date of Birth', 'Date Joined', 'Patrol', 'Parent/Guardian Name '],
    ...youthRows,
    [' ', 'DEN CHIEF MEMBERS'],
    [...nameHeadings, 'Den'],
    ...youthRows.slice(0, 1).map((row) => [...row.slice(0, nameHeadings.length), 'Bear 2']),
  ];
  return [...rows.map(formatLine), ''].join(NEWLINE);
}
