import { DAY, HOUR } from './time.js';

export const DEAL_TYPES = {
  m_a: 'M&A',
  ipo: 'IPO',
  debt: 'Debt',
  equity_offering: 'Equity offering',
};

export const EVENT_TYPES = {
  earnings: 'Earnings',
  agm: 'AGM',
  dividend: 'Dividend',
  conference: 'Conference',
};

/** In milliseconds, the end excluded. An all-day event runs between UTC midnights; one with no end lasts an hour. */
export function eventSpan({ start, end, allDay }) {
  const from = Date.parse(start);
  if (allDay) return { from, to: Date.parse(end ?? start) + DAY };
  return { from, to: end ? Date.parse(end) : from + HOUR };
}
