/** Where each file comes from, and why one is refused. */
export const importFiles = {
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
        'In Scoutbook Plus, open Reports, scroll to Quick Export, and export Advancement. Use the file as downloaded, without saving it in a spreadsheet.',
    },
    scouts: {
      title: 'Birth dates, patrols and family emails',
      detail:
        'Reports, then Quick Export, then Scouts/Members. It has nicknames and join dates too.',
    },
    logs: {
      title: 'Camping, hiking and service',
      detail:
        'The Camping, Hiking, and Service Logs export. The older Scoutbook keeps its exports on your troop’s page, under Export/Backup.',
    },
    leadership: {
      title: 'Positions',
      detail:
        'A leadership export, if you have one, or a sheet of names, positions, and start and end dates.',
    },
    rosterReport: {
      title: 'Roster Report',
      detail:
        'Reports, then New Report, then New Custom Roster Report. Include member IDs and birth dates, and export it as CSV.',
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
