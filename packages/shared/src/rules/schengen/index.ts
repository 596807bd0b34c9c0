export * from '../calendarDate';
