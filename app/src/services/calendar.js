import { eventSpan } from '@fmd/core/companies.js';
import { Refusal } from '@fmd/core/errors.js';
import { SECOND } from '@fmd/core/time.js';
import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

export const requestCalendar = async () =>
  (await Calendar.requestCalendarPermissionsAsync()).granted;

export const openCalendarSettings = () => Linking.openSettings();

function localMidnight(utcMidnight) {
  const day = new Date(utcMidnight);
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate()).getTime();
}

function describe(event) {
  const { from, to } = eventSpan(event);
  const details = { title: event.title, allDay: event.allDay };
  // iOS reads an all-day event in local time with its end included; Android between UTC midnights.
  if (event.allDay && Platform.OS === 'ios') {
    const endDate = new Date(localMidnight(to) - SECOND);
    return { ...details, startDate: new Date(localMidnight(from)), endDate };
  }
  // Android saves an event with no zone, and then does not show it.
  const timeZone = event.allDay ? 'UTC' : Intl.DateTimeFormat().resolvedOptions().timeZone;
  return { ...details, startDate: new Date(from), endDate: new Date(to), timeZone };
}

async function writableCalendar() {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();
  const calendars = (await Calendar.getCalendarsAsync()).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  if (!calendars.length) {
    throw new Refusal(409, 'no_calendar', 'This phone has no calendar that can be added to.');
  }
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

/** Updates the event saved before, or makes it again if the user has deleted it. */
export async function saveToCalendar({ event, calendarEventId }) {
  const saved =
    calendarEventId && (await Calendar.getEventAsync(calendarEventId).catch(() => null));
  if (saved) {
    const id = await Calendar.updateEventAsync(calendarEventId, describe(event));
    return { id: String(id), outcome: 'Updated in your calendar' };
  }
  const id = await Calendar.createEventAsync((await writableCalendar()).id, describe(event));
  return { id: String(id), outcome: 'Added to your calendar' };
}
