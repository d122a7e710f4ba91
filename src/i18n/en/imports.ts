export const imports = {
  title: 'Import a file',
  description: 'Scoutbook, summer camp, a spreadsheet or a backup',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  start: {
    title: 'Bring your troop in',
    message:
      'Choose any of these files and Trailmark works out which it is. You’ll see a preview before anything is saved.',
    groups: { scoutbook: 'Where Scoutbook keeps each file', other: 'Other files' },
  },
  sources: {
    advancement: {
      title: 'Ranks and badges',
      detail:
        'As a unit admin, open your troop’s page, then Export/Backup, then Advancement. Use the file as downloaded, without saving it in a spreadsheet.',
    },
    scouts: {
      title: 'Birth dates, patrols and family emails',
      detail: 'Export/Backup, then Scouts. It has nicknames and join dates too.',
    },
    logs: { title: 'Camping, hiking and service', detail: 'Export/Backup, then Logs.' },
    leadership: { title: 'Positions', detail: 'Export/Backup, then Leadership.' },
    rosterReport: {
      title: 'Roster Report',
      detail:
        'Reports, then Roster Builder. Include member IDs and birth dates, and download it as CSV.',
    },
    partials: {
      title: 'Badges in progress',
      detail: 'The Merit Badge In-Progress Report as CSV, if your Reports page has it.',
    },
    summerCamp: {
      title: 'Summer camp results',
      detail: 'Download the Scoutbook file from the camp’s registration site, such as Black Pug.',
    },
    spreadsheet: {
      title: 'Your own spreadsheet',
      detail:
        'An Excel workbook of up to {{maxMegabytes}} MB, or a CSV file, with any headings. You can say what each column holds.',
    },
    trailmark: {
      title: 'A Trailmark file',
      detail: 'A backup, a file sent from another phone, or a CSV export.',
    },
  },
  sheets: {
    title: 'Which sheet?',
    message: 'This workbook has several. Import one at a time.',
    rowCount_one: '{{count, number}} row',
    rowCount_other: '{{count, number}} rows',
    chooseAnother: 'Choose another sheet',
    importAnother: 'Import another sheet',
  },
  progress: {
    reading: { title: 'Reading the file', message: 'Nothing is saved until you tap Import.' },
    writing: { title: 'Importing', message: 'If you cancel, your records stay as they were.' },
  },
  canceled: 'Import canceled. Nothing was changed.',
  tabs: { changes: 'Changes', scouts: 'Scouts', columns: 'Columns', skipped: 'Skipped' },
  confirm: 'Import',
  noneChosen: 'Choose a change to import',
  unanswered_one: 'Answer {{count, number}} question to import',
  unanswered_other: 'Answer {{count, number}} questions to import',
  origin: {
    title: 'Where is this file from?',
    message: 'Ranks and badges in Scoutbook’s own export are marked as already reported.',
    scoutbook: { overline: 'Already reported', title: 'Scoutbook' },
    camp: { overline: 'Still to report', title: 'Camp or other' },
  },
  missingAwards: {
    title_one: '{{count, number}} reported award isn’t in Scoutbook',
    title_other: '{{count, number}} reported awards aren’t in Scoutbook',
    message:
      'These are marked reported on this phone, but this export doesn’t have them as approved. If the export is recent, enter or approve them in Scoutbook.',
  },
  dayFirst: {
    title: 'Dates were read day first',
    message: '09/04/2014 is April 9, 2014. You can change this under Columns.',
    option: 'Dates put the day first',
    examples: {
      dayFirst: '09/04/2014 is read as April 9, 2014',
      monthFirst: '09/04/2014 is read as September 4, 2014',
    },
  },
  omissions: {
    unanswered_one: '{{count, number}} scout may already be on this phone',
    unanswered_other: '{{count, number}} scouts may already be on this phone',
    columns_one: '{{count, number}} column isn’t read',
    columns_other: '{{count, number}} columns aren’t read',
    scouts_one: '{{count, number}} name is left out',
    scouts_other: '{{count, number}} names are left out',
    unapproved_one: '{{count, number}} row awaiting approval is left out',
    unapproved_other: '{{count, number}} rows awaiting approval are left out',
    skipped_one: '{{count, number}} row has a problem',
    skipped_other: '{{count, number}} rows have a problem',
    rowNumbers_one: 'Row {{numbers}}',
    rowNumbers_other: 'Rows {{numbers}}',
  },
  noChanges: {
    complete: {
      title: 'Nothing new to import',
      message: 'Everything in this file is already here.',
    },
    tracked: {
      title: 'Nothing new to import',
      message: 'Everything in this file that Trailmark tracks is already here.',
    },
    partial: {
      title: 'Nothing new in what was read',
      message: 'Part of this file isn’t coming in. Tap a line above to see why.',
    },
  },
  missingBirthDates: {
    title_one: '{{count, number}} scout has no birth date',
    title_other: '{{count, number}} scouts have no birth date',
    message:
      'Scoutbook’s Scouts export or Roster Report has birth dates. Import one too, for ages and Eagle deadlines.',
    rosterReportMessage:
      'Run the Roster Report with Date of Birth included, or edit each scout to add it.',
  },
  unapproved: {
    title: 'Awaiting approval',
    include_one: 'Include {{count, number}} row awaiting approval',
    include_other: 'Include {{count, number}} rows awaiting approval',
    detail: 'Dated, but not yet approved by a leader',
  },
  rankName: '{{name}} rank',
  scouts: {
    sections: {
      questions: 'Is this the same scout?',
      doubtful: 'Check these',
      deleted: 'Deleted on this phone',
      new: 'New',
      matched: 'Matched',
    },
    unanswered: '{{count, number}} to answer',
    someoneElse: 'Someone else',
    otherChoices: 'More choices',
    edit: 'More choices for {{name}}',
    editTitle: 'Who is this?',
    newDetail: 'Someone who isn’t on this phone yet',
    omitDetail: 'Import nothing for this name',
    storedTitle: 'A scout on this phone',
    omitted: 'Left out',
    deleted: 'Deleted',
    restoreHint: 'Check the box to restore',
    partial: 'part of {{name}}',
    bases: {
      id: 'Known here as {{name}}',
      memberId: 'By member ID',
      name: 'By name',
      user: 'Linked to {{name}}',
    },
    exclusions: {
      adult: 'Looks like an adult',
      notName: 'Doesn’t look like a name',
      ambiguousName: 'Several scouts in the file have this name',
    },
    empty: {
      title: 'No scouts found',
      message: 'Under Columns, check which column has their names.',
    },
  },
  columns: {
    allRead: 'Every column is read',
    hint: 'Tap a column to say what it holds.',
    noNames: {
      title: 'Which column has the scouts’ names?',
      message: 'Tap it and choose Full name or First name. Then say what the others hold.',
    },
    editTitle: 'What does it hold?',
    unnamed: 'Column {{number}}',
    notRead: 'Not read',
    needsRole: 'Not read without “{{role}}”',
    itemDate: '{{name}} date',
    search: 'Search fields, ranks and badges',
    noMatch: { title: 'Nothing matches', message: 'Check the spelling, or clear the search.' },
    groups: {
      scout: 'About the scout',
      rank: 'The date of a rank',
      advancement: 'With a row for each badge or rank',
      activity: 'With a row for each activity',
      position: 'With a row for each position',
      badge: 'The date of a merit badge',
    },
    roles: {
      fullName: 'Full name',
      firstName: 'First name',
      lastName: 'Last name',
      nickname: 'Nickname',
      birthDate: 'Birth date',
      joinDate: 'Join date',
      patrol: 'Patrol',
      memberId: 'Member ID',
      familyEmail: 'Family email',
      currentRank: 'Current rank',
      currentRankDate: 'Current rank’s date',
      item: 'Badge, rank or requirement',
      date: 'Date',
      itemType: 'Advancement type',
      requirementNumber: 'Requirement number',
      status: 'Complete or partial',
      partial: 'What is left of a badge',
      version: 'Requirements year',
      approved: 'Approved or not',
      approver: 'Approved by',
      awarded: 'Presented or not',
      awardedDate: 'Date presented',
      counselor: 'Counselor',
      badgeNotes: 'Notes on a badge in progress',
      activityName: 'Activity name',
      logType: 'Camping, hiking or service',
      nightCount: 'Nights',
      serviceHours: 'Service hours',
      position: 'Position',
      startDate: 'Start date',
      endDate: 'End date',
      scoutId: 'Trailmark scout ID',
      itemId: 'Trailmark item ID',
    },
  },
  rowNumber: 'Row {{rowNumber}}',
  quotedValue: '“{{value}}”',
  skipped: {
    note: 'Enter what was skipped by hand, or correct the file and import it again: nothing is added twice.',
    rows: 'Rows skipped',
    cells: 'Left blank',
    cellsCaption: 'The rest of the row is read',
    empty: {
      title: 'Nothing skipped',
      message: 'No problem was found in the columns that are read.',
    },
    untracked_one:
      '{{count, number}} row has something Trailmark doesn’t track, such as a Cub Scout rank, another award or plain membership.',
    untracked_other:
      '{{count, number}} rows have things Trailmark doesn’t track, such as Cub Scout ranks, other awards or plain membership.',
  },
  skipReasons: {
    malformedRow: 'Cut off, or has a stray quotation mark',
    embeddedRows: 'A stray quotation mark seems to hide the rows below this one',
    missingName: 'No first name',
    missingDate: 'No date',
    tooLong: 'Too long',
    invalidMemberId: 'Not a member ID',
    roundedMemberId: 'A spreadsheet rounded the member ID',
    sharedMemberId: 'Another scout has this member ID',
    invalidEmail: 'Not an email address',
    invalidAmount: 'Not a possible number of nights or hours',
    duplicateScout: 'Same scout as an earlier row',
    invalidDate: 'Not a full, clear date',
    futureDate: 'Date is in the future',
    beforeBirthDate: 'Date is before the scout’s birth date',
    endBeforeStart: 'The term ends before it starts',
    unknownType: 'Not marked as a rank, requirement or badge',
    unknownStatus: 'Not marked complete or partial',
    unknownRank: 'Unknown rank',
    unknownRequirement: 'Unknown requirement',
    unknownBadge: 'Unknown merit badge',
    unknownLogType: 'Not camping, hiking or service',
    unknownPosition: 'Unknown position',
  },
  success: {
    title: 'Import complete',
    message: 'What you chose from this file is now part of your records.',
    additionsTitle: 'Imported',
    importAnotherFile: 'Import another file',
    counts: {
      scouts: 'Scouts',
      requirementCompletions: 'Rank requirements',
      badgesEarned: 'Merit badges',
      badgeStarts: 'Badges in progress',
      badgeRequirementCompletions: 'Badge requirements',
      awardSteps: 'Reported or presented marks',
      activities: 'Activities',
      attendances: 'Attendance records',
      positionTerms: 'Positions',
      filledFields: 'Blanks filled in',
      changedFields: 'Values changed',
    },
  },
  rejectedFile: 'Nothing was imported from this file.',
  errors: {
    tooLarge: {
      title: 'This file is too large',
      message:
        'Trailmark reads files of up to {{maxMegabytes}} MB. Check that it’s the right file, or export fewer scouts at a time.',
    },
    workbookTooLarge: {
      title: 'This workbook is too large',
      message:
        'Trailmark reads workbooks of up to {{maxMegabytes}} MB. In your spreadsheet app, save the sheet you need as “CSV UTF-8”, and import that file.',
    },
    damagedWorkbook: {
      title: 'This workbook is damaged',
      message: 'It may not have finished downloading. Download or save it again, then choose it.',
    },
    otherWorkbook: {
      title: 'Save this workbook in another format',
      message:
        'Trailmark reads Excel workbooks (.xlsx) without a password, and CSV files. In your spreadsheet app, export it as one of those.',
    },
    photo: {
      title: 'This is a photo',
      message:
        'Trailmark can’t read records from a picture. Ask for the list as an Excel or CSV file.',
    },
    pdf: {
      title: 'This is a PDF',
      message:
        'Trailmark can’t read records from a PDF. Download the same report as a CSV or Excel file.',
    },
    document: {
      title: 'This is a Word or text document',
      message:
        'Copy its table into a spreadsheet, save that as an Excel or CSV file, and import it.',
    },
    archive: {
      title: 'This is a ZIP archive',
      message: 'Open it in your Files app, then choose the Excel or CSV file inside.',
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
    truncated: {
      title: 'This file is incomplete',
      message:
        'It stops partway through row {{value}}, so records are missing. Download it again, and import the new file.',
    },
    embeddedRecord: {
      title: 'Use the original download',
      message:
        'Saving this Scoutbook export in a spreadsheet buried a record inside row {{value}}. Download it again, and import it without saving it in a spreadsheet.',
    },
  },
} as const;
