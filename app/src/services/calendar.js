import { eventSpan, localDays } from '@fmd/core/companies.js';
import { Refusal } from '@fmd/core/errors.js';
import { DAY } from '@fmd/core/time.js';
import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

export const requestCalendar = async () =>
  (await Calendar.requestCalendarPermissionsAsync()).granted;

export const openCalendarSettings = () => Linking.openSettings();

function describe(event) {
  const { from, to } = eventSpan(event);
  const details = { title: event.title, allDay: event.allDay };
  // iOS reads an all-day event in local time with its end included; Android between UTC midnights.
  if (event.allDay && Platform.OS === 'ios') return { ...details, ...localDays(event) };
  // Android saves an event with no zone, and then does not show it.
  const timeZone = event.allDay ? 'UTC' : Intl.DateTimeFormat().resolvedOptions().timeZone;
  return { ...details, startDate: new Date(from), endDate: new Date(to), timeZone };
}

async function writableCalendar() {
  const calendars =
    Platform.OS === 'ios'
      ? [await Calendar.getDefaultCalendarAsync().catch(() => null)]
      : (await Calendar.getCalendarsAsync()).filter(
          (each) => each.allowsModifications && each.isVisible,
        );
  const calendar = calendars.find((each) => each?.isPrimary) ?? calendars[0];
  if (!calendar) {
    const message = 'This phone has no calendar to add to. Choose the office calendar in More.';
    throw new Refusal(409, 'no_calendar', message);
  }
  return calendar;
}

/** The id is lost with a sign-out or a reinstall, while the event stays in the calendar. */
async function findTwin(calendar, { title, startDate, endDate }) {
  const around = [new Date(startDate - DAY), new Date(Number(endDate) + DAY)];
  return (await Calendar.getEventsAsync([calendar.id], ...around)).find(
    (each) => each.title === title && Date.parse(each.startDate) === Number(startDate),
  );
}

/** An update erases each of these that it does not name, and they are the user's own. */
function additionsTo({ alarms, notes, location, availability }) {
  const additions = Object.entries({ alarms, notes, location, availability });
  return Object.fromEntries(additions.filter(([, value]) => value != null));
}

/** Updates the event saved before, or makes it again if the user has deleted it. */
export async function saveToCalendar({ event, calendarEventId }) {
  const details = describe(event);
  const calendar = await writableCalendar();
  const saved =
    (calendarEventId && (await Calendar.getEventAsync(calendarEventId).catch(() => null))) ||
    (await findTwin(calendar, details));
  if (saved) {
    const id = await Calendar.updateEventAsync(saved.id, { ...additionsTo(saved), ...details });
    return { id, outcome: 'Updated in your calendar' };
  }
  const id = await Calendar.createEventAsync(calendar.id, details);
  return { id, outcome: 'Added to your calendar' };
}
