// Refusals of reports, queue readings and favourites.

export const waits = {
  problems: {
    crossed_before_joined:
      'The time you crossed is before the time you joined the queue.',
    wait_too_long:
      'A report can cover 24 hours at most. For a longer queue, send a queue count instead.',
    time_in_future: 'That time is still to come. Check the time and the date.',
    time_too_old: 'That is over a year ago. Check the date.',
    queue_too_long:
      'That works out at over 24 hours, which is the limit. Check the vehicles and lanes.',
  },
  invalidCarCount: 'Enter a whole number from 0 to 5,000.',
  invalidLaneCount: 'Enter a whole number of lanes from 1 to 30.',
  invalidThreshold: 'Enter a whole number of minutes, up to 1,440.',
  unknownCrossing: 'We do not know that crossing.',
  tooSoon: {
    report:
      'You reported this crossing and direction in the last 30 min. You can report again in {{minutes}} min.',
    reading:
      'You counted this queue in the last 10 min. You can count again in {{minutes}} min.',
  },
} as const;
