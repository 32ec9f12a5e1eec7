export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (ms) => (ms == null ? null : new Date(ms).toISOString());
export const toUtcDay = (ms) => new Date(ms).toISOString().slice(0, 10);
export const addDays = (day, count) => toUtcDay(Date.parse(day) + count * DAY);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
