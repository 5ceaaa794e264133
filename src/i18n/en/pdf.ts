export const pdf = {
  export: 'Export PDF',
  hint: 'A bake or a starter, ready to print',
  progress: 'Making your PDF',
  exportedOn: 'Exported {{date}}',
  chooser: {
    label: 'What to export',
    empty: {
      bakes: 'No bakes to export yet. Finish one, or log a loaf in your Journal.',
      starters: 'No starters to export yet. Add yours in Starters.',
    },
  },
  bake: { timeline: 'Timeline', folds: 'Folds at {{times}}' },
  starter: {
    since: 'Tracked since {{date}}',
    averageRise: 'Average rise',
    averagePeak: 'Average peak',
    latestFeedings: 'Latest {{total}} feedings',
  },
};
