// The Schengen 90/180 rules.

export * from './balance';
export * from './dateText';
export {
  SCHENGEN_LIMIT_DAYS,
  SCHENGEN_WINDOW_DAYS,
  type StayDates,
} from './dayLedger';
export * from './membership';
export * from './planner';
export * from './preview';
export * from './proposals';
export * from './reminders';
export * from './status';
export * from './stayList';
