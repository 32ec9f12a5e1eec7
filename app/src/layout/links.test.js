import { readLink } from './links';

test.each(['A&B.NS', 'EUR=', '^IDX', 'X/Y', '.IDX', '0#CH+', 'ABCb.N'])(
  '%s survives a link (case 13)',
  (ric) => {
    for (const base of ['fmd://', 'https://markets.example.com/app/']) {
      expect(readLink(`${base}instrument/${encodeURIComponent(ric)}`)).toEqual([
        'Instrument',
        { ric },
      ]);
    }
  },
);

test('other and broken links open nothing', () => {
  expect(['fmd://sso?code=1', 'fmd://story/%E0', null].map(readLink)).toEqual([null, null, null]);
});
