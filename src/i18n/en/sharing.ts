export const sharing = {
  title: 'Share data',
  description: 'Send to or receive from another phone',
  enterCode: 'Enter a share code',
  tabs: { send: 'Send', receive: 'Receive' },
  counts: {
    shareTitle: 'In this share',
    fileTitle: 'In this file',
    caption: 'With birth dates and emails',
  },
  send: {
    scopeLabel: 'What to send',
    scope: { troop: 'Whole troop', scouts: 'Chosen scouts' },
    scopeHint: {
      troop: 'For another leader. Sends every scout, archived ones too, with notes.',
      scouts: 'For a parent. Sends nothing about any other scout.',
      received: 'Starts with the scouts you received. Choose Whole troop to send your others too.',
    },
    noScoutsMessage: 'There is nothing to send. To get scouts from another phone, tap Receive.',
    includeNotes: 'Include notes',
    contents: { troop: 'Sending the whole troop', scouts: 'Sending {{names}}' },
    withNotes: 'with notes',
    withoutNotes: 'without notes',
    getCode: 'Get a code',
    sendFile: 'Send a file',
    methodTitle: 'A code or a file?',
    methodMessage:
      'A code needs internet on both phones. A file goes by AirDrop, Quick Share or Bluetooth, with no signal at all.',
    unavailableTitle: 'Share codes aren’t available',
    unavailableMessage:
      'This version of Trailmark shares by file: AirDrop, Quick Share or Bluetooth.',
  },
  openShare: {
    instructions:
      'On the other phone, open Settings, then Share data, then Receive, and enter this code.',
    codeLabel: 'Share code: {{characters}}',
    countdown: 'Works once · expires in {{time}}',
    cancel: 'Cancel share',
    cancelled: 'Share canceled. The code no longer works.',
    alreadyReceived: 'Too late to cancel. The other phone already received it.',
    fileTitle: 'No signal? Send a file',
    fileDetail: 'By AirDrop, Quick Share or Bluetooth',
    statusUnknownTitle: 'Can’t check whether it was received',
    statusUnknownMessage:
      'The code works until it is used or expires. Trailmark will keep checking.',
    leave: {
      title: 'Cancel this share?',
      message: 'The other phone hasn’t received it yet. If you leave, the code stops working.',
      cancel: 'Keep waiting',
    },
    cancelFailure: {
      title: 'The share wasn’t canceled',
      message: 'Trailmark couldn’t get through. The code works until it is used or expires.',
    },
  },
  closedShare: {
    received: {
      title: 'The other phone received it',
      message: 'The code no longer works. To get their changes, ask them to share back.',
    },
    expired: {
      title: 'This code expired',
      message: 'Get a new one when the other phone is ready.',
    },
    cancelled: {
      title: 'This share was canceled',
      message: 'The code no longer works. Get a new one when the other phone is ready.',
    },
    newCode: 'Get a new code',
    sendAgain: 'Send to another phone',
  },
  receive: {
    codeLabel: 'Share code',
    codeHint: 'The 6 letters and numbers on the sender’s phone.',
    invalidCode: 'Check the code: it has 6 letters and numbers, and never a U',
    continue: 'Continue',
    fileTitle: 'Got a file instead?',
    fileDetail: 'Import a shared file or a backup',
    title: 'Receive data',
    noticeTitle: 'Code {{code}}',
    anotherCode: 'Enter another code',
    leave: {
      title: 'Leave without merging?',
      message:
        'Nothing has changed on this phone. The code is used up, so you would need a new one.',
      confirm: 'Leave',
      cancel: 'Stay',
    },
  },
  failures: {
    offline: {
      title: 'Connect to Wi‑Fi to share',
      message: 'Or use a file, which needs no signal.',
    },
    unreachable: {
      title: 'Trailmark couldn’t get through',
      message: 'Check your connection and try again, or use a file.',
    },
    timeout: {
      title: 'That took too long',
      message: 'Nothing changed on this phone. Check your connection and try again.',
    },
    closed: {
      title: 'Code expired, ask the sender for a new one',
      message: 'A code works once, for 10 minutes. If it’s brand new, check for a typo.',
    },
    tooLarge: {
      title: 'That’s too much for one code',
      message: 'Choose fewer scouts, or send a file.',
    },
    rateLimited: {
      title: 'Too many tries',
      message: 'Wait 10 minutes and try again, or use a file.',
    },
    serverError: {
      title: 'Sharing isn’t working right now',
      message: 'Nothing changed on this phone. Try again later, or use a file.',
    },
  },
  invalidSnapshot: {
    invalidContent: {
      title: 'These records are damaged',
      message: 'Nothing changed on this phone. Try another copy, or ask for them to be sent again.',
    },
    unknownFormat: {
      title: 'These aren’t Trailmark records',
      message: 'Nothing changed on this phone. Use a share or a backup made by Trailmark.',
    },
    newerFormat: {
      title: 'Update Trailmark to open these records',
      message: 'They come from a newer version of the app. Nothing changed on this phone.',
    },
  },
  file: {
    backupTitle: 'Backup from {{date}}',
    shareTitle: 'Shared on {{date}}',
  },
  merge: {
    action: 'Merge',
    explanation:
      'Merging adds what is new. If this phone already has records, you review every change first.',
  },
  restore: {
    title: 'Restore a backup',
    description: 'Set up this phone, or bring something back',
    heading: 'Choose your backup file',
    message:
      'Its name starts with “trailmark-backup”. On a new phone it restores everything. On a phone with records, you see each difference and choose what comes back.',
    action: 'Choose a backup',
  },
  result: {
    title: 'Merge complete',
    message_zero: 'No scout’s record changed.',
    message_one: '{{count, number}} scout changed on this phone.',
    message_other: '{{count, number}} scouts changed on this phone.',
    unchangedTitle: 'Already up to date',
    unchangedMessage:
      'There was nothing new. Anything you changed or reset more recently stays that way.',
    shareBack: 'Share back',
    shareBackDetail: 'Send your records for the same scouts',
    changedSection: 'What changed',
  },
  backup: {
    title: 'Back up',
    never: 'Save one file that sets up a new phone',
    last: 'Last backup {{date}}',
    sheetTitle: 'Back up this phone',
    advice:
      'Keep the file somewhere private that outlasts this phone, such as your cloud drive. It holds birth dates, family emails and notes.',
    save: 'Save to a folder',
    share: 'Send with another app',
    shareNote:
      'Trailmark can’t tell whether another app sent the file, so only saving to a folder counts as your last backup.',
    saved: 'Backup saved',
  },
} as const;
