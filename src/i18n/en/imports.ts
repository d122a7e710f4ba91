import { importFiles } from './importFiles';
import { importTables } from './importTables';

export const imports = {
  ...importFiles,
  ...importTables,
  title: 'Import a file',
  description: 'Scoutbook, summer camp, a spreadsheet or a backup',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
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
  omissions: {
    unanswered_one: '{{count, number}} scout may already be on this phone',
    unanswered_other: '{{count, number}} scouts may already be on this phone',
    splits_one: '{{count, number}} last name to check',
    splits_other: '{{count, number}} last names to check',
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
  groupedRows: {
    title: 'Some rows have no name',
    message:
      'Each one was given to the scout above it. If that’s wrong, add the names to the file.',
  },
  remarks: {
    title: 'Check the file’s notes',
    message:
      'A dated row counts as done unless its note says something like “partial” or “needs 4b”.',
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
    restored: 'Will be restored',
    answeredBefore: 'You answered this before',
    splitTitle: 'What is {{name}}’s last name?',
    splitDetail: 'First name {{firstName}}',
    partial: 'part of {{name}}',
    bases: {
      id: 'Known here as {{name}}',
      memberId: 'By member ID',
      name: 'By name',
      user: 'Linked to {{name}}',
      storedAnswer: 'Linked to {{name}} before',
    },
    exclusions: {
      adult: 'Looks like an adult',
      inactive: 'Seems to have left the troop',
      notName: 'Doesn’t look like a name',
      ambiguousName: 'Several scouts in the file have this name',
    },
    empty: {
      title: 'No scouts found',
      message: 'Under Columns, check which column has their names.',
    },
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
} as const;
