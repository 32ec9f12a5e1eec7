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

/** An all-day event in this device's time, from its first midnight to its last second. */
export const localDays = ({ start, end }) => ({
  startDate: wallTime(start, 0, 0, 0),
  endDate: wallTime(end ?? start, 23, 59, 59),
});

function wallTime(day, ...clock) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, ...clock);
}

const FORM_NAMES = {
  '10-K': 'Annual report',
  '20-F': 'Annual report',
  '40-F': 'Annual report',
  '10-Q': 'Quarterly report',
  '8-K': 'Current report',
  '6-K': 'Current report',
  'DEF 14A': 'Proxy statement',
  3: 'New insider',
  4: 'Insider transaction',
  144: 'Proposed insider sale',
};

/** `10-K/A` reads "10-K/A · Annual report, amended". */
export function describeForm(form) {
  const [base, amended] = form.split('/');
  if (!Object.hasOwn(FORM_NAMES, base)) return `Form ${form}`;
  return `${form} · ${FORM_NAMES[base]}${amended ? ', amended' : ''}`;
}

export const FILING_KINDS = {
  periodic: { label: 'Annual and quarterly', forms: ['10-K', '10-Q', '20-F', '40-F'] },
  current: { label: 'Current', forms: ['8-K', '6-K'] },
};

/** A key of FILING_KINDS, or null. An amendment is of its form's kind. */
export const kindOfForm = (form) =>
  Object.keys(FILING_KINDS).find((kind) => FILING_KINDS[kind].forms.includes(form.split('/')[0])) ??
  null;
