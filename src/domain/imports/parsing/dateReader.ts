import { validateEntryDate, type CalendarDate } from '../../dates';
import { ImportFileError, ImportRowError } from '../errors';
import { isPlaceholder, memoizeByText, normalizeCell } from './cells';
import { parseDateCandidates } from './dateFormats';

interface ParsedDate {
  date: CalendarDate | null;
  error: ImportRowError | null;
}

const BLANK_DATE: ParsedDate = { date: null, error: null };

/** Reads the dates of one file month first, and tracks the evidence that they are day first. */
export function createDateReader(today: CalendarDate) {
  const dayFirstTexts: string[] = [];
  let monthFirstCount = 0;

  const parseCell = memoizeByText((cell): ParsedDate => {
    const text = normalizeCell(cell);
    if (isPlaceholder(text)) return BLANK_DATE;
    const { monthFirst, dayFirst } = parseDateCandidates(text);
    if (dayFirst && !monthFirst) dayFirstTexts.push(text);
    if (monthFirst && !dayFirst) monthFirstCount += 1;
    const reason = monthFirst ? validateEntryDate(monthFirst, today, null) : 'invalidDate';
    return reason
      ? { date: null, error: new ImportRowError(reason, text) }
      : { date: monthFirst, error: null };
  });

  return {
    isBlank: (cell: string): boolean => parseCell(cell) === BLANK_DATE,

    /** Returns null for a blank cell, and throws `ImportRowError` for an invalid or future date. */
    readDate: (cell: string): CalendarDate | null => {
      const { date, error } = parseCell(cell);
      if (error) throw error;
      return date;
    },

    /** Returns null where `readDate` throws. */
    findDate: (cell: string): CalendarDate | null => parseCell(cell).date,

    /** Call after the last row. A day-first date among month-first dates only skips its row. */
    assertMonthFirst: (): void => {
      if (dayFirstTexts.length > monthFirstCount) {
        throw new ImportFileError('dayFirstDates', dayFirstTexts[0]);
      }
    },
  };
}

export type DateReader = ReturnType<typeof createDateReader>;
