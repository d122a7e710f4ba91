export const transfer = {
  upload: {
    title: 'Sending',
    message:
      'Your code appears when this finishes. On a weak signal it can take a few minutes, so keep Trailmark open.',
    cancel: 'Cancel sending',
  },
  download: {
    title: 'Receiving',
    message:
      'Keep Trailmark open. If the signal drops, you can try the same code again on this phone.',
    cancel: 'Cancel receiving',
  },
  percent: '{{percent}}%',
  ownCode: 'That’s this phone’s own code. Enter it on the other phone.',
} as const;
