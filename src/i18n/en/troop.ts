export const troop = {
  title: 'Troop',
  emptyMessage:
    'Add your first scout, or bring the whole troop in from Scoutbook or another leader’s phone.',
  actions: { plan: 'Plan' },
  totals: { scouts: 'Scouts', ranks: 'Ranks earned', badges: 'Badges earned' },
  charts: {
    rank: { title: 'Scouts by rank', caption: 'Tap a bar to see who' },
    age: { title: 'Scouts by age', caption: 'Years' },
    badge: { title: 'Top merit badges', caption: 'Scouts who earned each' },
    unknownAge: 'Unknown',
    noBadgesTitle: 'No merit badges yet',
    noBadgesMessage:
      'Add one on a scout’s page, or assign it to several scouts from the Badges tab.',
  },
  filters: {
    title: 'Scouts',
    add: 'Add filter',
    remove: 'Remove filter {{label}}',
    clear: 'Remove all filters',
    noMatchMessage: 'Remove a filter to see more scouts.',
    noneAvailable: 'These scouts all have the same rank, age and badges.',
    allScouts: 'All scouts',
    reportTitle: 'Scouts: {{filters}}',
    matches: 'Matching scouts',
    dimensions: { rank: 'Rank', age: 'Age', badge: 'Badge' },
  },
} as const;
