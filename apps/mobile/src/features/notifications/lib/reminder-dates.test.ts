import { listReminderDates } from './reminder-dates';

const options = { time: '21:00', now: new Date(2027, 0, 24, 12), hasEnteredToday: false };

it('starts today when the time is still ahead', () => {
  expect(listReminderDates(options)[0]).toEqual(new Date(2027, 0, 24, 21));
});

it('starts tomorrow once the time has come', () => {
  const now = new Date(2027, 0, 24, 21);

  expect(listReminderDates({ ...options, now })[0]).toEqual(new Date(2027, 0, 25, 21));
});

it('starts tomorrow after an entry today', () => {
  const dates = listReminderDates({ ...options, hasEnteredToday: true });

  expect(dates[0]).toEqual(new Date(2027, 0, 25, 21));
});

it('covers 60 consecutive days', () => {
  const dates = listReminderDates(options);

  expect([dates.length, dates.at(-1)]).toEqual([60, new Date(2027, 2, 24, 21)]);
});
