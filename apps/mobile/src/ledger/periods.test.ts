import { getPeriod, getPeriodContaining } from './periods';

// The server's tests read the same file.
const cases = jest.requireActual('../../../server/tests/periods/periods.json');

describe.each(cases)('$name', ({ startDay, shift, month, startDate, endDate }) => {
  it('has the expected dates', () => {
    expect(getPeriod(month, startDay, shift)).toEqual({ month, startDate, endDate });
  });

  it.each([startDate, endDate])('contains %s', (date) => {
    expect(getPeriodContaining(date, startDay, shift).month).toBe(month);
  });
});
