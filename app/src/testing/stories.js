/** A story as the server sends it, `seq`th to arrive. */
export const story = (seq, fields) => ({
  id: `s${seq}`,
  groupId: `s${seq}`,
  seq,
  revision: seq,
  position: seq,
  headline: `Headline ${seq}`,
  body: 'One\n\nTwo',
  source: 'Wire',
  published: '2027-01-06T10:00:00Z',
  rics: [],
  topics: [],
  alsoFrom: [],
  ...fields,
});
