import { create } from 'zustand';

/** The counts shown on the tabs and the bell, by tab name. */
export const useUnread = create(() => ({ News: 0, Alerts: 0 }));
