import { compareStrings } from '../text';
import type { CollectionName } from './collections';
import { getDateField, getFieldValue, getProvenance } from './fields';
import { DATE_STATUSES } from './fieldSchemas';
import type { LoggedDate, VersionedRecord } from './types';
import { getFieldVersion } from './versions';

// Dates compare by provenance, so a version alone cannot replace a date with a weaker one. The
// `dateLog` of a record lists the other dates that it has had, each with a status:
// - `retracted`: an edit or a choice replaced it. It loses to any date that is not retracted.
// - `outranked`: it lost in a merge, and returns if the winner is retracted.
// - `confirmed`: a user chose it over the retracted dates, so no default prefers one of them.

export function getDateLog(row: VersionedRecord): readonly LoggedDate[] {
  return (row as { dateLog?: LoggedDate[] | null }).dateLog ?? [];
}

/** Describes the current date of `row`, whose collection must have a `dateField`. */
export function toLoggedDate(
  collectionName: CollectionName,
  row: VersionedRecord,
  status: LoggedDate['status'],
): LoggedDate {
  const dateField = getDateField(collectionName);
  return {
    date: String(getFieldValue(row, dateField)),
    provenance: getProvenance(row),
    enteredBy: getFieldValue(row, 'enteredBy') as string | null,
    version: getFieldVersion(row, dateField) || null,
    status,
  };
}

/** The version distinguishes equal dates that two phones entered independently. */
export function getLogKey({ version, date, provenance, enteredBy }: LoggedDate): string {
  return [version, date, provenance, enteredBy].join();
}

export function isRetracted({ status }: LoggedDate): boolean {
  return status === 'retracted';
}

export function markRetracted(entry: LoggedDate): LoggedDate {
  return { ...entry, status: 'retracted' };
}

/** True when the log of `loggingRow` gives `status` to the current date of `row`. */
export function hasDateStatus(
  collectionName: CollectionName,
  row: VersionedRecord,
  status: LoggedDate['status'],
  loggingRow = row,
): boolean {
  return getDateLog(loggingRow).some(
    (entry) =>
      entry.status === status &&
      getLogKey(entry) === getLogKey(toLoggedDate(collectionName, row, status)),
  );
}

/** True when the log of `row` retracts `date`, with any version. */
export function hasRetractedDate(row: VersionedRecord, date: string | null): boolean {
  return getDateLog(row).some((entry) => isRetracted(entry) && entry.date === date);
}

/** Returns `row` itself when its log has all of `entries`. The log is sorted, oldest version first. */
export function addLoggedDates<Row extends VersionedRecord>(
  row: Row,
  entries: readonly LoggedDate[],
): Row {
  const entryByKey = new Map(getDateLog(row).map((entry) => [getLogKey(entry), entry]));
  let isChanged = false;
  for (const entry of entries) {
    const stored = entryByKey.get(getLogKey(entry));
    if (stored && DATE_STATUSES.indexOf(stored.status) >= DATE_STATUSES.indexOf(entry.status))
      continue;
    entryByKey.set(getLogKey(entry), entry);
    isChanged = true;
  }
  if (!isChanged) return row;
  const dateLog = [...entryByKey.values()].sort((first, second) =>
    compareStrings(getLogKey(first), getLogKey(second)),
  );
  return { ...row, dateLog };
}

export function retractLoggedDates<Row extends VersionedRecord>(row: Row): Row {
  return addLoggedDates(row, getDateLog(row).map(markRetracted));
}

/** Returns `row` with only the retracted dates in its log. */
export function omitOutrankedDates<Row extends VersionedRecord>(row: Row): Row {
  const dateLog = getDateLog(row).filter(isRetracted);
  if (dateLog.length === getDateLog(row).length) return row;
  return { ...row, dateLog: dateLog.length > 0 ? dateLog : null };
}
