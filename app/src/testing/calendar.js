import { Platform } from 'react-native';

/** The calls of expo-calendar that the app makes, refusing what its source refuses. */
export function createFakeCalendar() {
  let nextId = 1;
  const phone = {
    allowed: false,
    events: new Map(),
    reset() {
      phone.allowed = false;
      phone.events.clear();
    },
  };
  const calendars = [
    { id: 'holidays', allowsModifications: false, isVisible: true },
    { id: 'own', allowsModifications: true, isVisible: true, isPrimary: true },
  ];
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

  return {
    phone,
    requestCalendarPermissionsAsync: async () => ({ granted: phone.allowed }),
    getCalendarsAsync: permitted(() => calendars),
    getDefaultCalendarAsync: permitted(() => {
      if (Platform.OS !== 'ios') throw new Error('getDefaultCalendarAsync is not available');
      return calendars[1];
    }),
    getEventAsync: permitted(find),
    createEventAsync: permitted((calendarId, details) => {
      if (calendarId !== 'own') throw new Error('The calendar is read-only.');
      if (!details.startDate || !details.endDate) throw new Error('Both dates are required.');
      const id = String(nextId++);
      phone.events.set(id, details);
      return id;
    }),
    updateEventAsync: permitted((id, details) => {
      phone.events.set(id, { ...find(id), ...details });
      return id;
    }),
  };
}
