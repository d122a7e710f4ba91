export const settings = {
  title: 'Settings',
  troopName: {
    label: 'Troop name',
    placeholder: 'Troop 214',
    hint: 'Shown on the Troop tab and at the top of reports.',
  },
  userName: {
    label: 'Your name',
    placeholder: 'Dana Wexley',
    hint: 'Optional. Other phones see it beside the sign-offs that you enter and the shares that you send.',
  },
  notSet: 'Not set',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  dataSection: 'Your records',
  correctionSection: 'Fix a mistake',
  exportCsv: {
    title: 'Export CSV',
    never: 'Every sign-off and badge, for a spreadsheet',
    last: 'File last made {{date}}',
  },
  deleteAll: {
    action: 'Delete all data',
    description: 'Erases the records on this phone only',
    title: 'Delete all data?',
    message:
      'Every scout, sign-off and setting on this phone will be erased. This can’t be undone. Other phones keep their records.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
} as const;
