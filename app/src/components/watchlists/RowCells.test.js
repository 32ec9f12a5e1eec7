import { timeOf } from './RowCells';

test('a price over half a year old shows its year', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-06T12:00:00Z'));
  expect(timeOf({ asOf: '2026-12-24T00:00:00Z', dated: true })).toBe('24 Dec');
  expect(timeOf({ asOf: '2020-12-24T00:00:00Z', dated: true })).toBe('24 Dec 2020');
  expect(timeOf({ asOf: '2020-12-15T12:00:00Z' })).toMatch(/Dec 2020$/);
});
