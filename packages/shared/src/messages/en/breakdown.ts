// Estimate Breakdown.

export const breakdown = {
  title: 'Why {{wait}}?',
  titleWithoutEstimate: 'Behind the estimate',
  summary_one: 'Just one input in 3 h.\nTake it as a rough guide.',
  summary_other: '{{count}} inputs over 3 h.\nNewer ones count more.',
  method:
    'The estimate is the average of these waits. Each one counts about a third as much for every hour of its age, and drops out after 3 h. A bigger dot counts more.',
  throughput_one: 'Counts assume {{count}} vehicle per lane each minute.',
  throughput_other: 'Counts assume {{count}} vehicles per lane each minute.',
  correctionHint:
    'Does one look wrong? Tap it to flag it, or to withdraw your own.',
  noInputs: 'An estimate needs a report or a queue count from the last 3 h.',
  plot: {
    label_one: 'Chart of one wait of {{range}}',
    label_other: 'Chart of {{count}} waits over 3 hours, {{range}}',
    estimate: 'Estimate',
    now: 'Now',
    kinds: { reading: 'Count', report: 'Report' },
  },
  sections: { reading: 'Queue counts', report: 'Driver reports' },
  emptySection: 'None in these 3 h',
  shareHeading: 'Share of estimate',
  share: '{{percent}}%',
  shareUnderOnePercent: '<1%',
  spokenShare: '{{share}} of the estimate',
  vehicles: {
    car_one: '{{count}} car',
    car_other: '{{count}} cars',
    truck_one: '{{count}} truck',
    truck_other: '{{count}} trucks',
    bus_one: '{{count}} bus',
    bus_other: '{{count}} buses',
  },
  lanes_one: '{{count}} lane',
  lanes_other: '{{count}} lanes',
  queue: '{{vehicles}}, {{lanes}}',
  rowThroughput: '{{throughput}} per lane each minute',
  source: 'From {{source}}',
  ownInput: 'Yours',
  flagHint: 'Flags it as wrong',
  withdrawHint: 'Withdraws it',
} as const;
