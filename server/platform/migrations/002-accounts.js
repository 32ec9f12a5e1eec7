import { ownedByUser, primary, required } from '../database/columns.js';

export async function up(db) {
  await db.schema
    .createTable('orgs')
    .addColumn('id', 'text', primary)
    .addColumn('issuer', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('clientSecret', 'text')
    .addColumn('claim', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('userIdKey', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('email', 'text')
    .addColumn('orgId', 'text')
    .addColumn('subscriptionStatus', 'text', required)
    .addColumn('entitlements', 'text', required)
    .addColumn('signInMethod', 'text', required)
    .addColumn('passwordHash', 'text')
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('refreshHash', 'text', required)
    .addColumn('previousHash', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByOwner').on('sessions').column('owner').execute();

  // Short-lived secrets: mailed codes, and single sign-on in progress.
  await db.schema
    .createTable('challenges')
    .addColumn('key', 'text', primary)
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('content', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('owner', 'text', ownedByUser)
    .addColumn('name', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('attemptsKey', ['owner', 'name'])
    .execute();

  await db.schema
    .createTable('feedKeys')
    .addColumn('name', 'text', primary)
    .addColumn('hash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
