import { validateEntryDate, type CalendarDate } from '../../dates';
import { Rejection } from '../errors';
import { createTextParser, memoizeByText } from './cells';
import { parseDateCandidates, type DateOrder } from './dateFormats';

/** What programs write for a missing date: the spreadsheet and Unix epochs, in any time zone. */
const EPOCH_DATES = ['1899-12-30', '1899-12-31', '1900-01-01', '1969-12-31', '1970-01-01'];

/** Parses the dates of one table, and collects the evidence for their order. A null `order` means unknown. */
export function createDateReader(today: CalendarDate, order: DateOrder | null) {
  /** Counts of distinct texts. Those of an order are valid in that order only. */
  const counts = { monthFirst: 0, dayFirst: 0, ambiguous: 0, undecided: 0 };

  function chooseDate(text: string): CalendarDate | null {
    const candidates = parseDateCandidates(text.normalize('NFKC'));
    const { monthFirst, dayFirst } = candidates;
    if (monthFirst === dayFirst) return monthFirst;
    if (!monthFirst || !dayFirst) {
      counts[monthFirst ? 'monthFirst' : 'dayFirst'] += 1;
      return candidates[order ?? 'monthFirst'];
    }
    counts.ambiguous += 1;
    if (order) return candidates[order];
    // Dots are the usual separator where the day comes first, so neither order can be assumed.
    if (!/^\d+ ?\./.test(text)) return monthFirst;
    counts.undecided += 1;
    return null;
  }

  return {
    parseDate: memoizeByText(
      createTextParser((text) => {
        const date = chooseDate(text);
        const reason =
          date && !EPOCH_DATES.includes(date)
            ? validateEntryDate(date, today, null)
            : 'invalidDate';
        return reason ? new Rejection(reason, text) : date;
      }),
    ),

    /** After the last row, returns the order in which the table must be read again, if any. */
    findCorrectedOrder(): DateOrder | null {
      if (order) return null;
      if (counts.dayFirst > counts.monthFirst) return 'dayFirst';
      return counts.undecided > 0 && counts.monthFirst > 0 ? 'monthFirst' : null;
    },

    /** Returns null when no date depended on the order. */
    getAppliedOrder: (): DateOrder | null =>
      counts.monthFirst + counts.dayFirst + counts.ambiguous > 0 ? (order ?? 'monthFirst') : null,
  };
}
