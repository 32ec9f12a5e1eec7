import { object, string } from 'yup';

export const STATUSES = ['active', 'suspended', 'none'];
export const SIGN_IN_METHODS = ['password', 'sso', 'otp'];
export const ENTITLEMENTS = ['realtime', 'research', 'research_share', 'news_premium'];

// Four digits could be guessed within weeks. These have no vowels and no look-alikes.
export const CODE_CHARACTERS = '23456789BCDFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 4;

export const hasEntitlement = (user, name) => user?.entitlements.includes(name) ?? false;

/** The form in which User IDs are compared. */
export const userIdKey = (userId) => userId.trim().normalize('NFC').toLowerCase();

export const userIdRule = string()
  .trim()
  .required('Enter your User ID.')
  .max(128, 'A User ID has at most 128 characters.')
  .matches(/^\P{Cc}*$/u, 'A User ID cannot hold control characters.');

export const userIdForm = object({ userId: userIdRule });

export const passwordForm = object({
  password: string().required('Enter your password.').max(1024, 'That password is too long.'),
});

export const codeForm = object({
  code: string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} characters of the code.`),
});
