export type FileErrorCode =
  | 'tooLarge'
  | 'workbookTooLarge'
  | 'damagedWorkbook'
  | 'otherWorkbook'
  | 'photo'
  | 'pdf'
  | 'document'
  | 'archive'
  | 'unreadable'
  | 'notUtf8'
  | 'empty'
  | 'truncated'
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
  | 'embeddedRows'
  | 'missingName'
  | 'missingDate'
  | 'missingRequirement'
  | 'otherTable'
  | 'absent'
  | 'unfinished'
  | 'unclearRemark'
  | 'tooLong'
  | 'invalidMemberId'
  | 'roundedMemberId'
  | 'sharedMemberId'
  | 'invalidEmail'
  | 'invalidAmount'
  | 'duplicateScout'
  | 'invalidDate'
  | 'futureDate'
  | 'beforeBirthDate'
  | 'recentBirthDate'
  | 'endBeforeStart'
  | 'unknownType'
  | 'unknownStatus'
  | 'unknownRank'
  | 'unknownRequirement'
  | 'unknownBadge'
  | 'unknownLogType'
  | 'unknownPosition';

/**
 * The result of parsing an unusable cell. It is returned instead of thrown, so that it can be cached
 * and costs no stack trace. `value` is the text that the user's message quotes.
 */
export class Rejection {
  constructor(
    readonly reason: SkipReason,
    readonly value = '',
  ) {}
}
