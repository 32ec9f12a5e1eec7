import { format, isThisYear, isToday, isYesterday } from 'date-fns';

/** The clock time, as on a wire, with as much of the date as is needed. */
export function storyTime(published) {
  const time = new Date(published);
  if (isToday(time)) return format(time, 'HH:mm');
  if (isYesterday(time)) return format(time, "'Yesterday' HH:mm");
  return format(time, isThisYear(time) ? 'd MMM HH:mm' : 'd MMM yyyy');
}

export const sourcesOf = ({ source, alsoFrom }) =>
  [...new Set([source, ...alsoFrom.map((copy) => copy.source)])].join(', ');
