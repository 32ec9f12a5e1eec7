export const keepChallenge = (trx, { key, owner, content, expiresAt }) =>
  trx
    .insertInto('challenges')
    .values({ key, owner, content: JSON.stringify(content), expiresAt })
    .execute();

/** Removes a challenge, so that it works once, and gives it unless it has expired. */
export async function takeChallenge(trx, key, now) {
  const row = await trx
    .deleteFrom('challenges')
    .where('key', '=', key)
    .returningAll()
    .executeTakeFirst();
  return row?.expiresAt > now ? { ...row, content: JSON.parse(row.content) } : null;
}
