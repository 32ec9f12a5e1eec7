import { boolean, string } from 'yup';

/** Each setting is a record of its own, so two devices clash only over the same key. */
export const SETTINGS = {
  theme: string().oneOf(['system', 'light', 'dark']),
  calendarTarget: string().oneOf(['device', 'office']),
  notifyPush: boolean(),
  notifyEmail: boolean(),
};

export const SETTING_NAMES = {
  theme: 'the theme',
  calendarTarget: 'where events are added',
  notifyPush: 'push notifications',
  notifyEmail: 'email notifications',
};

const DEFAULT_SETTINGS = {
  theme: 'system',
  calendarTarget: 'device',
  notifyPush: true,
  notifyEmail: true,
};

export const toSettings = (records) => ({
  ...DEFAULT_SETTINGS,
  ...Object.fromEntries(records.map(({ id, value }) => [id, value])),
});
