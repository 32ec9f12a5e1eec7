import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@fmd/core/time.js';
import { startMailServer } from '../testing/mail.js';
import { startWithCompany } from './testing/company.js';

// West of Greenwich, a day written in the server's own time would be the day before.
process.env.TZ = 'America/Los_Angeles';

const EVENTS = `company,type,start,end,title
tarn,earnings,2090-02-01T16:30-05:00,,Results
tarn,AGM,2090-03-05,,Annual meeting
tarn,earnings,2090-05-01 16:30,,No zone
tarn,earnings,2001-02-01,,Long past`;

test('an all-day event keeps its day, and a timed one its instant (cases 19, 20)', async (t) => {
  const { load, list, user, skips } = await startWithCompany(t);
  await load('events', EVENTS);
  assert.match(skips[0], /needs a zone/);
  const events = await list('events');
  const [timed, allDay] = await Promise.all(
    events.map(({ id }) => user.get(`/calendar/events/${id}`)),
  );
  assert.equal(events.length, 2);
  assert.match(timed.body, /DTSTART:20900201T213000Z\r\nDTEND:20900201T223000Z/);
  assert.match(allDay.body, /DTSTART;VALUE=DATE:20900305\r\nDTEND;VALUE=DATE:20900306/);
});

test('adding twice to the office calendar mails the same event', async (t) => {
  const smtp = await startMailServer(t);
  const { load, list, user, server } = await startWithCompany(t, {
    smtpUrl: smtp.url,
    mailFrom: 'Data <data@example.com>',
  });
  await load('events', EVENTS);
  const [{ id: eventId }] = await list('events');
  const sequences = [];
  while (sequences.length < 2) {
    await server.clock.advance(SECOND);
    const { body } = await user.post('/calendar/events', { eventId });
    await server.mail.flush();
    const invitation = (await smtp.next()).attachments[0].content.toString();
    assert.equal(body.calendarEventId, `${eventId}@financial-market-data`);
    assert.ok(invitation.includes(`UID:${body.calendarEventId}`));
    assert.match(invitation, /METHOD:REQUEST/);
    sequences.push(Number(/SEQUENCE:(\d+)/.exec(invitation)[1]));
  }
  assert.ok(sequences[1] > sequences[0]);
});

test('a title stays text in the calendar file', async (t) => {
  const { load, list, user } = await startWithCompany(t);
  await load('events', 'company,type,start,title\ntarn,agm,2090-03-05,"A; b, c\\nEND:VEVENT"');
  const { body } = await user.get(`/calendar/events/${(await list('events'))[0].id}`);
  assert.ok(body.includes(String.raw`SUMMARY:Tarn Stores: A\; b\, c\\nEND:VEVENT`));
});

test('with no mail, the office calendar says to use the device', async (t) => {
  const { load, list, user } = await startWithCompany(t);
  await load('events', EVENTS);
  const { status, body } = await user.post('/calendar/events', {
    eventId: (await list('events'))[0].id,
  });
  assert.equal(status, 409);
  assert.match(body.message, /device calendar/);
});

test('an event is listed until it has ended everywhere', async (t) => {
  const { server, load, list } = await startWithCompany(t, { now: '2090-03-05T15:00:00Z' });
  await load('events', `${EVENTS}\ntarn,conference,2090-03-05T13:00Z,,Over`);
  await server.clock.jumpTo('2090-03-06T07:00:00Z');
  assert.deepEqual(
    (await list('events')).map(({ title }) => title),
    ['Annual meeting'],
  );
  await server.clock.jumpTo('2090-03-06T12:00:00Z');
  assert.deepEqual(await list('events'), []);
});
