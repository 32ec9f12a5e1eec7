import { eventSpan } from '@fmd/core/companies.js';
import { Refusal } from '@fmd/core/errors.js';
import { HOUR, SECOND } from '@fmd/core/time.js';
import ical from 'ical-generator';
import addressparser from 'nodemailer/lib/addressparser';
import { countAttempt } from '../accounts/attempts.js';
import { getRecord } from './records.js';
import { byId, readCompany } from './routes.js';

const SEQUENCE_EPOCH = Date.UTC(2025, 0, 1);
const INVITATIONS = { limit: 100, window: HOUR };
const tags = ['Calendar'];

export function calendarRoutes(app, { store, clock, config }, mail) {
  /** The same UID with a higher sequence makes a calendar update its copy instead of adding one. */
  async function describe(eventId, attendee) {
    const event = await getRecord(store.db, 'events', eventId);
    const { name } = await readCompany(store.db, event.companyId);
    const { from, to } = eventSpan(event);
    const uid = `${event.id}@financial-market-data`;
    const summary = `${name}: ${event.title}`;
    const calendar = ical({
      prodId: { company: 'Financial Market Data', product: 'Company events' },
      method: attendee ? 'REQUEST' : 'PUBLISH',
    });
    calendar.createEvent({
      id: uid,
      sequence: Math.max(0, Math.floor((clock.now() - SEQUENCE_EPOCH) / SECOND)),
      stamp: new Date(clock.now()),
      start: new Date(from),
      end: new Date(to),
      allDay: event.allDay,
      summary,
      ...(attendee && {
        organizer: {
          name: 'Financial Market Data',
          email: addressparser(config.mailFrom ?? '')[0]?.address ?? attendee,
        },
        attendees: [{ email: attendee, rsvp: false }],
      }),
    });
    return { uid, summary, content: calendar.toString() };
  }

  app.get(
    '/calendar/events/:id',
    { schema: { summary: 'A company event as an iCalendar file', tags, params: byId } },
    async ({ params }, reply) => {
      const { content } = await describe(params.id);
      return reply.type('text/calendar; charset=utf-8').send(content);
    },
  );

  app.post(
    '/calendar/events',
    {
      schema: {
        summary: "Mail a company event to the user's office calendar",
        tags,
        body: {
          type: 'object',
          required: ['eventId'],
          properties: { eventId: byId.properties.id },
        },
      },
    },
    async ({ body, user }) => {
      if (!mail.available || !user.email) {
        throw new Refusal(
          409,
          'no_mail',
          'Invitations cannot be mailed to your account. Choose the device calendar in More.',
        );
      }
      const { uid, summary, content } = await describe(body.eventId, user.email);
      await store.write(async (trx, announce) => {
        await countAttempt(trx, user.id, { invitations: INVITATIONS }, clock.now());
        await mail.queue(trx, announce, {
          to: user.email,
          subject: summary,
          text: `Accept this invitation to add it to your calendar.\n\n${summary}`,
          icalEvent: { method: 'REQUEST', content },
        });
      });
      return { calendarEventId: uid, sentTo: user.email };
    },
  );
}
