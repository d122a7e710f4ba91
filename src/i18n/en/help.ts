export const help = {
  title: 'Help',
  description: 'Badge colors, hidden sign-offs, sharing and backups',
  badgeColors: {
    title: 'Badge colors',
    earned: { title: 'Green', body: 'Earned, with its date.' },
    required: { title: 'Blue', body: 'Required for Eagle and not earned yet.' },
    satisfied: {
      title: 'Yellow',
      body: 'An alternative is earned, so this one is optional now. It still counts as required for Star and Life, and as an elective for Eagle.',
    },
    elective: { title: 'Gray', body: 'An elective that is not earned yet.' },
  },
  topics: {
    badgeRequirements: {
      title: 'Badge requirements',
      body: 'Tap a scout’s badge, then Requirements, and check off what is done. The ring shows how far along it is. A badge is earned only when you say so.\n\nThe start date picks the 2026 or 2027 requirements. You can switch under Details, and nothing is erased.',
    },
    charts: {
      title: 'Charts and classes',
      body: 'On the Troop tab, tap Chart. Tap cells, or a number for the whole column, then save once. Tap the title for another rank or badge.\n\nTo teach a badge, open it in the Badges tab and tap Run a class.',
    },
    hiddenCompletions: {
      title: 'Hidden sign-offs',
      body: 'Group advancement and the chart can sign off a requirement above a scout’s next rank. It is saved, but the scout’s page and the committee report show only a count until the rank before it is earned. Exports, backups and shares always include it.\n\nTo correct one, choose that requirement in Group advancement and tap the button below the list of scouts.',
    },
    attendance: {
      title: 'Attendance',
      body: 'On the Troop tab, tap Attendance, then Today’s meeting or Log an activity. Meetings count toward no outing total. They give each scout’s attendance over the last six months and since the last rank.\n\nA meeting counts only for scouts who were expected. When most of the troop came, it is the whole troop’s meeting. Otherwise Save asks who was expected. To choose yourself, or to correct who missed a patrol’s meeting, tap Change above Save.\n\nIf a scout left an outing early, tap the pencil on that scout’s row to change only their nights or hours. In any list of scouts, Who came shows just those who attended.',
    },
    familyEmails: {
      title: 'Family emails',
      body: 'A scout’s family email addresses are optional. They are stored with the scout on this phone, and are included in backups and in any share of that scout. To remove them, edit the scout and clear Family email.\n\nEmail each family, in Reports, opens one draft at a time. An address gets only the scouts who have that address. This phone remembers which drafts you opened or skipped, but can’t tell which you sent.',
    },
    awards: {
      title: 'Awards',
      body: 'Awards, in Reports, lists each rank, badge and Palm until you have reported it to Scoutbook, bought it and presented it. Skip any step you like; a presented award stays under Report until it is in Scoutbook.\n\nTo put a step back, check the award under Done.',
    },
    history: {
      title: 'Fixing a mistake',
      body: 'History, in Settings and on each scout’s Activity tab, keeps every change for 90 days. Undo any of them, or change the date of a group sign-off. History stays on this phone.\n\nRecord check, in Reports, finds dates and sign-offs that contradict each other. If a scout is listed twice, use Combine duplicates in Settings.',
    },
    sharing: {
      title: 'Sharing',
      body: 'In Settings, tap Share data. The sender picks the whole troop or some scouts and gets a code that works once, for 10 minutes. The other phone enters it and merges. It shows what is new or different, and you choose before anything changes.\n\nWith no signal, send a file by AirDrop, Quick Share or Bluetooth instead.',
    },
    imports: {
      title: 'Importing a file',
      body: 'In Settings, tap Import a file and choose a Scoutbook export, camp results or your own spreadsheet. Columns shows what each column was read as; tap one to change it. Scouts shows who each name is, and asks when it isn’t sure.\n\nNothing is saved until you tap Import, and importing a file again adds nothing twice.',
    },
    backups: {
      title: 'Backups',
      body: 'In Settings, tap Back up, then Save to a folder, and choose one that isn’t only on this phone. On a new phone, open that file in Trailmark, or use Restore a backup, to bring everything back. The CSV export holds only sign-offs and badges.',
    },
    privacy: {
      title: 'What leaves this phone',
      body: 'Trailmark has no account, ads or analytics. It sends records only when you share, email, print, export or back up. Your phone’s own backup may also include them.\n\nA share code uploads the chosen scouts’ records, with birth dates, family email addresses and any notes you include, to the share server. The server stores them encrypted and deletes them once they are received, canceled or expired. This is not end-to-end encryption. Files that you send or back up are not encrypted.',
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    catalogueTitle: 'Requirements as of {{date}}',
    catalogueBody:
      'Requirements are short summaries. The wording in the Scouts BSA handbook governs, and a leader decides every sign-off.',
    independenceTitle: 'An independent app',
    independenceBody:
      'Trailmark is independent of Scouting America and does not report to your council. Record advancement in Scoutbook to make it official.',
  },
} as const;
