import { Rejection } from '../errors';
import { normalizeCell, parseNightCount, parseServiceHours, parseText } from './cells';
import { getCell, type EntryReader, type RowContext } from './RowContext';

const OUTDOOR_TYPE_PATTERN = /camp|hik|backpack|outdoor|outing/i;
const INDOOR_TYPE_PATTERN = /indoor|cabin/i;
const SERVICE_TYPE_PATTERN = /service|conservation/i;

export function isLogType(text: string): boolean {
  return OUTDOOR_TYPE_PATTERN.test(text) || SERVICE_TYPE_PATTERN.test(text);
}

/** Reads rows that each give one scout's part in a campout, a hike or a service project. */
export function createLogReader(context: RowContext): EntryReader | null {
  const { indexes, parseDate } = context;
  if (context.listIndexes('activityName', 'logType', 'nightCount', 'serviceHours').length === 0) {
    return null;
  }
  return (row, scout) => {
    const type = normalizeCell(getCell(row, indexes.logType));
    if (type !== '' && !isLogType(type)) {
      context.reportSkip(row, new Rejection('unknownLogType', type));
      return;
    }
    const date = context.readRequired(row, indexes.date, parseDate, 'missingDate');
    if (date === null) return;

    const nightCount = context.readOptional(row, indexes.nightCount, parseNightCount) ?? 0;
    // The hours of a hike are its duration.
    const hoursIndex =
      type === '' || SERVICE_TYPE_PATTERN.test(type) ? indexes.serviceHours : undefined;
    scout.attendances.push({
      rowNumber: row.rowNumber,
      date,
      name:
        context.readOptional(row, indexes.activityName, parseText) ??
        context.readOptional(row, indexes.logType, parseText) ??
        date,
      isOutdoor:
        (OUTDOOR_TYPE_PATTERN.test(type) || nightCount > 0) && !INDOOR_TYPE_PATTERN.test(type),
      isConservation: /conservation/i.test(type),
      nightCount,
      serviceHours: context.readOptional(row, hoursIndex, parseServiceHours) ?? 0,
    });
  };
}
