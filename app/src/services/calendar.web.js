import { shareText } from './files';

/** A browser needs no permission: it downloads a file that the user's calendar opens. */
export const requestCalendar = async () => true;

export const openCalendarSettings = async () => {};

export async function saveToCalendar({ fetchFile }) {
  await shareText({ name: 'event.ics', mimeType: 'text/calendar', text: await fetchFile() });
  return { id: null, outcome: 'Open the downloaded file to add the event' };
}
