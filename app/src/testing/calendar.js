import { Platform } from 'react-native';

// What an update erases when it is left out: CalendarModule.swift and EventRepository.kt.
const ERASED = Platform.select({
  ios: { alarms: [], notes: '', location: '' },
  android: { alarms: [] },
});

/** The calls of expo-calendar that the app makes, refusing and erasing as its source does. */
export function createFakeCalendar() {
  let nextId = 1;
  const phone = {
    reset() {
      phone.allowed = false;
      phone.events = new Map();
      phone.calendars = [
        { id: 'holidays', allowsModifications: false, isVisible: true },
        { id: 'own', allowsModifications: true, isVisible: true, isPrimary: true },
      ];
    },
  };
  const permitted =
    (call) =>
    async (...args) => {
      if (!phone.allowed) throw new Error('Calendar permission is required.');
      return call(...args);
    };
  function find(id) {
    if (!phone.events.has(id)) throw new Error(`Event with id ${id} could not be found`);
    return phone.events.get(id);
  }
  function serialize(id) {
    const { startDate, endDate, ...rest } = find(id);
    const dates = { startDate: startDate.toISOString(), endDate: endDate.toISOString() };
    return { id, alarms: [], notes: null, location: null, ...rest, ...dates };
  }

  return {
    phone,
    requestCalendarPermissionsAsync: async () => ({ granted: phone.allowed }),
    getCalendarsAsync: permitted(() => {
      if (Platform.OS === 'ios') throw new Error('Reminders permission is required.');
      return phone.calendars;
    }),
    getDefaultCalendarAsync: permitted(() => {
      if (Platform.OS !== 'ios') throw new Error('getDefaultCalendarAsync is not available');
      const own = phone.calendars.find(({ isPrimary }) => isPrimary);
      if (!own) throw new Error('Could not find the default calendar');
      return own;
    }),
    getEventAsync: permitted(serialize),
    getEventsAsync: permitted((calendarIds, from, to) => {
      if (!calendarIds.length) throw new Error('At least one calendar is required.');
      const within = ([, { startDate, endDate }]) => startDate >= from && endDate <= to;
      return [...phone.events].filter(within).map(([id]) => serialize(id));
    }),
    createEventAsync: permitted((calendarId, details) => {
      if (calendarId !== 'own') throw new Error('The calendar is read-only.');
      if (!details.startDate || !details.endDate) throw new Error('Both dates are required.');
      const id = String(nextId++);
      phone.events.set(id, details);
      return id;
    }),
    updateEventAsync: permitted((id, details) => {
      phone.events.set(id, { ...find(id), ...ERASED, ...details });
      return id;
    }),
  };
}
