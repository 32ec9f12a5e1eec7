import assert from 'node:assert/strict';
import test from 'node:test';
import { describeForm, eventSpan, localDays } from './companies.js';

const DIVIDEND = { start: '2027-05-12', end: null, allDay: true };

test('a dividend date stays 12 May in Tokyo and Los Angeles (case 19)', () => {
  const midnights = {
    'Asia/Tokyo': ['2027-05-11T15:00:00.000Z', '2027-05-12T14:59:59.000Z'],
    'America/Los_Angeles': ['2027-05-12T07:00:00.000Z', '2027-05-13T06:59:59.000Z'],
  };
  for (const [zone, expected] of Object.entries(midnights)) {
    process.env.TZ = zone;
    assert.deepEqual(
      Object.values(localDays(DIVIDEND)).map((date) => date.toISOString()),
      expected,
    );
    assert.deepEqual(eventSpan(DIVIDEND), {
      from: Date.UTC(2027, 4, 12),
      to: Date.UTC(2027, 4, 13),
    });
  }
});

test('a form is named in words where it is known', () => {
  assert.deepEqual(['10-K/A', '4', 'SC 13G/A', 'constructor'].map(describeForm), [
    '10-K/A · Annual report, amended',
    '4 · Insider transaction',
    'Form SC 13G/A',
    'Form constructor',
  ]);
});
