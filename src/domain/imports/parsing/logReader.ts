import { countDaysBetween, type CalendarDate } from '../../dates';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import { normalizeCell, parseNightCount, parseServiceHours, parseText } from './cells';
import { getCell, type EntryReader, type RowContext } from './RowContext';

const OUTDOOR_TYPE_PATTERN = /camp|hik|backpack|outdoor|outing/i;
const INDOOR_TYPE_PATTERN = /indoor|cabin/i;
const SERVICE_TYPE_PATTERN = /serv(ice|\b)|conservation/i;
const HIKE_NAME_PATTERN = /\bhike$/i;
/** A meeting does not count as an activity toward a rank. */
const MEETING_NAME_PATTERN = /\b(meeting|mtg|plc)$/i;

export function isLogType(text: string): boolean {
  return [OUTDOOR_TYPE_PATTERN, INDOOR_TYPE_PATTERN, SERVICE_TYPE_PATTERN].some((pattern) =>
    pattern.test(text),
  );
}

/** Reads rows that each give one scout's part in a campout, a hike or a service project. */
export function createLogReader(context: RowContext): EntryReader | null {
  const { indexes, parseDate } = context;
  if (context.listIndexes('activityName', 'logType', 'nightCount', 'serviceHours').length === 0) {
    return null;
  }
  const hasHeading = (index: number | undefined, pattern: RegExp) =>
    pattern.test(context.findColumn(index)?.heading ?? '');
  const isCampoutList = hasHeading(indexes.activityName, /campout/i);
  const hasServiceHeading = hasHeading(indexes.serviceHours, /service/i);

  function readNightCount(row: TableRow, type: string, date: CalendarDate): number | null {
    const isCamping = isCampoutList || /camp/i.test(type);
    const index = indexes.nightCount ?? (isCamping ? indexes.amount : undefined);
    if (index !== undefined || !isCamping) return context.readOptional(row, index, parseNightCount);
    return context.readOptional(row, indexes.endDate, (cell) => {
      const endDate = parseDate(cell);
      if (typeof endDate !== 'string') return endDate;
      return parseNightCount(String(countDaysBetween(date, endDate)));
    });
  }

  /** The hours of a hike are its duration, unless their heading calls them service. */
  function readServiceHours(row: TableRow, type: string): number | null {
    if (SERVICE_TYPE_PATTERN.test(type))
      return context.readOptional(row, indexes.serviceHours ?? indexes.amount, parseServiceHours);
    const index = type === '' || hasServiceHeading ? indexes.serviceHours : undefined;
    return context.readOptional(row, index, parseServiceHours);
  }

  return (row, scout) => {
    const name = context.readOptional(row, indexes.activityName, parseText) ?? '';
    const type =
      normalizeCell(getCell(row, indexes.logType)) || (HIKE_NAME_PATTERN.exec(name)?.[0] ?? '');
    if (type ? !isLogType(type) : MEETING_NAME_PATTERN.test(name)) {
      context.reportSkip(row, new Rejection('unknownLogType', type || name));
      return;
    }
    const date = context.readRequired(row, indexes.date, parseDate, 'missingDate');
    if (date === null) return;

    const nightCount = readNightCount(row, type, date) ?? 0;
    scout.attendances.push({
      rowNumber: row.rowNumber,
      date,
      name: name || (context.readOptional(row, indexes.logType, parseText) ?? date),
      isOutdoor:
        (OUTDOOR_TYPE_PATTERN.test(type) || nightCount > 0) && !INDOOR_TYPE_PATTERN.test(type),
      isConservation: /conservation/i.test(type),
      nightCount,
      serviceHours: readServiceHours(row, type) ?? 0,
    });
  };
}
