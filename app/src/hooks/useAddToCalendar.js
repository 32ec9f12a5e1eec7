import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import { openCalendarSettings, requestCalendar, saveToCalendar } from '../services/calendar';
import { confirm } from '../store/dialogs';
import { showToast } from '../store/toasts';
import { usePreference } from './usePreference';
import { useSettings } from './useSettings';

const ACCESS_PROMPT = {
  title: 'Allow calendar access',
  message:
    'The event was not added. Give this app full calendar access in Settings, then try again.',
  confirmLabel: 'Open settings',
  cancelLabel: 'Not now',
};

export function useAddToCalendar(event, companyName) {
  const { calendarTarget } = useSettings();
  const [calendarEventId, setCalendarEventId] = usePreference(`calendarEvent:${event.id}`, null);

  async function addToOffice() {
    const { sentTo } = await api.post('/calendar/events', { eventId: event.id });
    showToast(`Invitation on its way to ${sentTo}`);
  }

  async function addToDevice() {
    if (!(await requestCalendar())) {
      if (await confirm(ACCESS_PROMPT)) await openCalendarSettings();
      return;
    }
    const { id, outcome } = await saveToCalendar({
      event: { ...event, title: `${companyName}: ${event.title}` },
      calendarEventId,
      fetchFile: () => api.get(`/calendar/events/${event.id}`),
    });
    setCalendarEventId(id);
    showToast(outcome);
  }

  return useMutation({
    networkMode: 'always',
    mutationFn: calendarTarget === 'office' ? addToOffice : addToDevice,
    onError: (error) =>
      showToast(error.reason ? error.message : "Couldn't add the event. Try again."),
  });
}
