export const recordCheck = {
  title: 'Record check',
  description: 'Dates and sign-offs that contradict each other',
  issueCount_one: '{{count, number}} thing to check',
  issueCount_other: '{{count, number}} things to check',
  hint: 'Tap one to correct it. These are warnings, and none stops a sign-off.',
  emptyTitle: 'No contradictions found',
  emptyMessage: 'Rank dates, time served, badge counts and ages agree for every active scout.',
  corrections: {
    title: 'What needs correcting?',
    date: 'The date of {{item}}',
    birthDate: 'The birth date',
    joinDate: 'The join date',
    badgeStart: 'The start date of {{item}}',
    positionTerm: 'The term as {{item}}',
    termStart: 'Started {{date}}',
    missingPosition: 'A position is missing',
    missingBadge: 'A badge is missing or has the wrong date',
  },
  profileDate: { birthDate: 'Set the birth date', joinDate: 'Set the join date' },
  issues: {
    rankOrder: '{{rank}} is dated {{date}}, before {{lowerRank}} on {{lowerDate}}.',
    tenure: '{{item}} is dated {{date}}, but the time in rank isn’t met until {{eligibleOn}}.',
    tenureUnserved: '{{item}} is dated {{date}}, but the time in rank hasn’t started.',
    position:
      '{{item}} is dated {{date}}, but the time in a position isn’t met until {{eligibleOn}}.',
    positionUnserved:
      '{{item}} is dated {{date}}, but the recorded positions don’t add up to the time it needs.',
    badgeCount: '{{item}} is dated {{date}}, but the badge count isn’t met by then: {{counters}}.',
    afterAgeLimit: '{{item}} is dated on or after the 18th birthday, {{birthday}}.',
    beforeJoinDate: '{{item}} is dated {{date}}, before the join date, {{joinDate}}.',
    manyBeforeJoinDate_one:
      '{{count, number}} sign-off is dated before the join date, {{joinDate}}.',
    manyBeforeJoinDate_other:
      '{{count, number}} sign-offs are dated before the join date, {{joinDate}}.',
    beforeBadgeStart: '{{item}} is dated {{date}}, before it was started on {{startedOn}}.',
    discontinuedBadge: '{{item}} is dated {{date}}, after the badge was discontinued.',
    age_one: 'The birth date makes this scout {{count}} year old.',
    age_other: 'The birth date makes this scout {{count}} years old.',
  },
} as const;
