export const pdf = {
  export: 'Export PDF',
  hint: 'A bake or a starter, ready to print',
  progress: 'Making your PDF',
  exportedOn: 'Exported {{date}}',
  chooser: {
    label: 'What to export',
    emptyTitle: 'Nothing to print yet',
    empty: {
      bakes: 'Finish a bake, or log a loaf in your journal.',
      starters: 'Add your starter in Starters and log a few feedings.',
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
