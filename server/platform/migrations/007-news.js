import { sql } from 'kysely';
import { primary, required } from '../database/columns.js';

export async function up(db, engine) {
  // `seq` numbers arrivals and `revision` changes, from one counter. `position` orders the feed.
  let stories = db.schema
    .createTable('stories')
    .addColumn('seq', engine === 'sqlite' ? 'integer' : 'bigint', primary);
  for (const name of ['id', 'groupId', 'source', 'sourceType', 'market', 'headline']) {
    stories = stories.addColumn(name, 'text', required);
  }
  for (const name of ['headlineHash', 'rics', 'topics']) {
    stories = stories.addColumn(name, 'text', required);
  }
  for (const name of ['revision', 'position', 'published', 'received']) {
    stories = stories.addColumn(name, 'bigint', required);
  }
  for (const name of ['premium', 'archive', 'updated', 'withdrawn']) {
    stories = stories.addColumn(name, 'integer', required);
  }
  await stories
    .addColumn('modified', 'bigint')
    .addColumn('bodyHash', 'text')
    .addColumn('url', 'text')
    .addColumn('body', 'text')
    .execute();
  for (const columns of [
    ['id'],
    ['revision'],
    ['groupId'],
    ['bodyHash', 'published'],
    ['headlineHash', 'published'],
  ]) {
    await db.schema.createIndex(`stories_${columns[0]}`).on('stories').columns(columns).execute();
  }

  // Every id under which a source has sent a story, with a digest of what it last sent.
  await db.schema
    .createTable('storyKeys')
    .addColumn('key', 'text', primary)
    .addColumn('seq', 'bigint', required)
    .addColumn('digest', 'text', required)
    .execute();

  // One index, in feed order, for filters ("ric:X") and words ("word:x"). Prefix search needs
  // its tags to sort by code point.
  await db.schema
    .createTable('storyTags')
    .addColumn('tag', engine === 'sqlite' ? 'text' : sql`text collate "C"`, required)
    .addColumn('position', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addPrimaryKeyConstraint('storyTagsKey', ['tag', 'position', 'seq'])
    .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
    .execute();
  await db.schema.createIndex('storyTagsByStory').on('storyTags').columns(['seq', 'tag']).execute();

  await db.schema
    .createTable('newsSources')
    .addColumn('source', 'text', primary)
    .addColumn('url', 'text', required)
    .addColumn('sourceType', 'text', required)
    .addColumn('market', 'text')
    .addColumn('premium', 'integer', required)
    .addColumn('everySeconds', 'integer', required)
    .addColumn('etag', 'text')
    .addColumn('lastModified', 'text')
    .addColumn('status', 'text')
    .addColumn('failures', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('succeededAt', 'bigint')
    .addColumn('dueAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
