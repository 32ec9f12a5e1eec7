import { randomUUID } from 'node:crypto';
import {
  ENTITLEMENTS,
  SIGN_IN_METHODS,
  STATUSES,
  userIdKey,
  userIdRule,
} from '@fmd/core/accounts.js';
import { invalid, notFound, validate } from '@fmd/core/errors.js';
import { hash } from '@node-rs/argon2';
import { array, object, string } from 'yup';
import { clearAttempts } from './attempts.js';
import { endSessions } from './sessions.js';

const PASSWORD_SIZE = 'A password has 8 to 1,024 characters.';

const choice = (label, values) =>
  string().oneOf(values, ({ value }) => `"${value}" is not ${label}. Use ${values.join(', ')}.`);

const changesSchema = object({
  displayName: string().trim().min(1).max(100).label('The name'),
  email: string().trim().email('That is not an email address.').nullable(),
  orgId: string().trim().max(100).nullable(),
  subscriptionStatus: choice('a status', STATUSES),
  entitlements: array(choice('an entitlement', ENTITLEMENTS)),
  signInMethod: choice('a sign-in method', SIGN_IN_METHODS),
  password: string().min(8, PASSWORD_SIZE).max(1024, PASSWORD_SIZE),
});

export function toUser({ userIdKey: _key, passwordHash: _hash, ...row }) {
  return { ...row, entitlements: JSON.parse(row.entitlements) };
}

export const findUserRow = (db, userId) =>
  db.selectFrom('users').selectAll().where('userIdKey', '=', userIdKey(userId)).executeTakeFirst();

export async function getUser(db, id) {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? toUser(row) : null;
}

/** Null once the session has ended. */
export async function getUserOfSession(db, sessionId) {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.owner')
    .selectAll('users')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return row ? toUser(row) : null;
}

export async function listUsers(db) {
  return (await db.selectFrom('users').selectAll().orderBy('userIdKey').execute()).map(toUser);
}

async function toColumns(changes) {
  const { password, entitlements, ...columns } = validate(changesSchema, changes);
  if (entitlements) columns.entitlements = JSON.stringify([...new Set(entitlements)]);
  if (password) columns.passwordHash = await hash(password);
  return Object.fromEntries(Object.entries(columns).filter(([, value]) => value !== undefined));
}

function checkCanSignIn({ signInMethod, passwordHash, email, orgId }) {
  if (signInMethod === 'password' && !passwordHash) {
    throw invalid('A password user needs a password. Pass --password-stdin.');
  }
  if (signInMethod === 'otp' && !email) {
    throw invalid('One-time codes are mailed, so this user needs --email.');
  }
  if (signInMethod === 'sso' && !orgId) throw invalid('A single sign-on user needs --org.');
}

export async function addUser(store, { userId: typed, ...fields }) {
  const userId = validate(userIdRule, typed);
  const row = {
    id: randomUUID(),
    userId,
    userIdKey: userIdKey(userId),
    displayName: userId,
    email: null,
    orgId: null,
    subscriptionStatus: 'active',
    entitlements: '[]',
    signInMethod: 'password',
    ...(await toColumns(fields)),
  };
  checkCanSignIn(row);
  return store.write(async (trx) => {
    if (await findUserRow(trx, userId)) throw invalid(`The user ${userId} already exists.`);
    await trx.insertInto('users').values(row).execute();
    return toUser(row);
  });
}

/**
 * Any change lifts a stop on sign-in and voids one in progress. A new password, method or
 * organisation also signs the user out everywhere.
 */
export async function changeUser(store, userId, changes) {
  const columns = await toColumns(changes);
  return store.write(async (trx, announce) => {
    const before = await findUserRow(trx, userId);
    if (!before) throw notFound(`There is no user ${userId}.`);
    const row = { ...before, ...columns };
    checkCanSignIn(row);
    await trx.updateTable('users').set(row).where('id', '=', row.id).execute();

    await clearAttempts(trx, row.id);
    await trx.deleteFrom('challenges').where('owner', '=', row.id).execute();
    if (['passwordHash', 'signInMethod', 'orgId'].some((name) => row[name] !== before[name])) {
      await endSessions(trx, announce, 'owner', row.id);
    }
    const user = toUser(row);
    await announce('user.changed', { user });
    return user;
  });
}
