export type FileErrorCode =
  | 'tooLarge'
  | 'workbook'
  | 'unreadable'
  | 'notUtf8'
  | 'empty'
  | 'unknownFormat'
  | 'missingColumn'
  | 'dayFirstDates'
  | 'embeddedRecord';

/** Rejects the whole file. `value` is the text that the user's message quotes. */
export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly value = '',
  ) {
    super(`The file was rejected with code "${code}".`);
  }
}

export type SkipReason =
  | 'malformedRow'
  | 'missingName'
  | 'tooLong'
  | 'roundedMemberId'
  | 'duplicateScout'
  | 'ambiguousName'
  | 'invalidDate'
  | 'futureDate'
  | 'beforeBirthDate'
  | 'unknownType'
  | 'unknownRank'
  | 'unknownRequirement'
  | 'unknownBadge';

/** Skips the row that is being read. `value` is the text that the user's message quotes. */
export class ImportRowError extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly value = '',
  ) {
    super(`The row was skipped with reason "${reason}".`);
  }
}
