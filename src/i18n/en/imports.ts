export const imports = {
  title: 'Import a file',
  description: 'Scoutbook, summer camp, a spreadsheet or a backup',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  start: {
    title: 'Bring your troop in',
    message:
      'Choose any of these files and Trailmark works out which it is. You’ll see a preview before anything is saved.',
    sourcesTitle: 'Where to get each file',
  },
  sources: {
    advancement: {
      title: 'Scoutbook advancement',
      detail:
        'Ranks, requirements and badges. A unit admin exports the troop’s advancement from Scoutbook as CSV. Use it as downloaded, without saving it in a spreadsheet.',
    },
    rosterReport: {
      title: 'Scoutbook Roster Report',
      detail:
        'Birth dates, join dates and patrols. Run the Roster Report in Scoutbook with those columns and member IDs, and download it as CSV.',
    },
    summerCamp: {
      title: 'Summer camp results',
      detail: 'Download the Scoutbook file from the camp’s registration site, such as Black Pug.',
    },
    typedRoster: {
      title: 'Your own spreadsheet',
      detail:
        'One scout per row, under the heading First Name and any of Last Name, Birth Date, Join Date, Patrol and Member ID. Save it as “CSV UTF-8”.',
    },
    trailmark: {
      title: 'A Trailmark file',
      detail: 'A backup, a file sent from another phone, or a CSV export.',
    },
  },
  formats: {
    advancement: 'Advancement records',
    rosterReport: 'Scoutbook Roster Report',
    typedRoster: 'Roster spreadsheet',
    completionCsv: 'Trailmark CSV export',
  },
  progress: {
    reading: { title: 'Reading the file', message: 'Nothing is saved until you tap Import.' },
    writing: { title: 'Importing', message: 'If you cancel, your records stay as they were.' },
  },
  canceled: 'Import canceled. Nothing was changed.',
  tabs: { summary: 'Summary', scouts: 'Scouts', unapproved: 'Waiting', skipped: 'Skipped' },
  confirm: 'Import',
  summary: {
    newScouts: 'New scouts',
    matchedScouts: 'Matched scouts',
    addedRecords: 'Records to add',
    additionsTitle: 'To add',
    exclusionsTitle: 'Left out',
    existingRecords: 'Records already here',
    existingDetail: 'These keep their dates',
    resetRecords: 'Reset on this phone',
    resetDetail: 'These stay reset',
    skippedRows: 'Rows skipped',
    skippedDetail: 'See each row and why',
    note: 'An import never overwrites or removes a record. It ignores rows without a date, Cub Scout ranks, other programs and awards.',
    rosterNote:
      'An import fills in blanks and never overwrites. It saves no address, phone, health or parent details.',
  },
  additions: {
    newScouts: 'Scouts',
    restoredScouts: 'Restored scouts',
    filledScouts: 'Scouts with blanks filled in',
    requirementCompletions: 'Requirements',
    badgesEarned: 'Merit badges',
    badgeStarts: 'Badges in progress',
    awardSteps: 'Ranks and badges marked presented',
  },
  noChanges: {
    title: 'Nothing new to import',
    message: 'Everything in this file is already here, or is left out as shown below.',
  },
  missingBirthDates: {
    title_one: '{{count, number}} scout has no birth date',
    title_other: '{{count, number}} scouts have no birth date',
    message:
      'Scoutbook’s Roster Report has birth dates. Import it too, for ages and Eagle deadlines.',
    rosterReportMessage:
      'Run the Roster Report with Date of Birth included, or edit each scout to add it.',
  },
  unapproved: {
    title: 'Awaiting approval',
    include_one: 'Include {{count, number}} row awaiting approval',
    include_other: 'Include {{count, number}} rows awaiting approval',
    detail: 'Dated, but not yet approved by a leader',
    rank: '{{name}} rank',
    badgeRequirement: '{{name}} requirement',
  },
  deleted: {
    title: 'Deleted on this phone',
    restore: 'Restore {{name}}',
    detail: 'Brings back the scout and their records',
  },
  scouts: {
    new: 'New',
    matched: 'Matched',
    restored: 'To restore',
    addedRecords_one: '{{count, number}} record to add',
    addedRecords_other: '{{count, number}} records to add',
    filledFields: 'Fills in {{fields}}',
    birthDate: 'Born {{date}}',
    noChanges: 'Nothing new',
  },
  fields: {
    lastName: 'last name',
    birthDate: 'birth date',
    joinDate: 'join date',
    patrol: 'patrol',
    memberId: 'member ID',
  },
  rowNumber: 'Row {{rowNumber}}',
  quotedValue: '“{{value}}”',
  skippedNote:
    'These rows won’t be imported. Enter them by hand, or correct the file and import it again: nothing is added twice.',
  skipReasons: {
    malformedRow: 'Cut off, or has a stray quotation mark',
    missingName: 'No first name',
    tooLong: 'Name, patrol or member ID is over {{maxLength}} characters',
    roundedMemberId: 'A spreadsheet rounded the member ID',
    duplicateScout: 'Same scout as an earlier row',
    ambiguousName: 'Several scouts have this name; add a member ID',
    invalidDate: 'Not a valid date; use month/day/year',
    futureDate: 'Date is in the future',
    beforeBirthDate: 'Date is before the scout’s birth date',
    unknownType: 'Not marked as a rank, requirement or badge',
    unknownRank: 'Unknown rank',
    unknownRequirement: 'Unknown requirement',
    unknownBadge: 'Unknown merit badge',
  },
  success: {
    title: 'Import complete',
    message: '{{fileName}} is now part of your records.',
    additionsTitle: 'Added',
    importAnotherFile: 'Import another file',
  },
  rejectedFile: 'Nothing was imported from {{fileName}}.',
  errors: {
    tooLarge: {
      title: 'This file is too large',
      message:
        'Trailmark reads files of up to {{maxMegabytes}} MB. Check that it’s the right file, or export fewer scouts at a time.',
    },
    workbook: {
      title: 'Save this workbook as CSV',
      message:
        'Trailmark can’t open spreadsheet workbooks. In your spreadsheet app, choose Save As or Export, pick “CSV UTF-8”, and import that file.',
    },
    unreadable: {
      title: 'This file didn’t open',
      message:
        'It may have been moved, or may not be on this phone yet. Download it from your mail or cloud drive, then choose it again.',
    },
    notUtf8: {
      title: 'The text in this file can’t be read',
      message:
        'Names would come out garbled. Save the file as “CSV UTF-8” in your spreadsheet app, or download it again.',
    },
    empty: {
      title: 'No scouts in this file',
      message:
        'It’s empty, or has no Scouts BSA rows under its headings. Check the file, or download it again.',
    },
    unknownFormat: {
      title: 'Trailmark doesn’t recognize this file',
      message:
        'Choose a CSV file from Scoutbook or camp, or a Trailmark backup. Your own spreadsheet needs a column headed “First Name”.',
    },
    missingColumn: {
      title: 'A column is missing',
      message: 'This file has no “{{value}}” column. Add that heading, or download the file again.',
    },
    dayFirstDates: {
      title: 'These dates put the day first',
      message:
        '“{{value}}” can only be day first, but Trailmark reads the month first. Change the dates to month/day/year, save the file, and choose it again.',
    },
    embeddedRecord: {
      title: 'Use the original download',
      message:
        'Saving this Scoutbook export in a spreadsheet buried a record inside row {{value}}. Download it again, and import it without saving it in a spreadsheet.',
    },
  },
} as const;
