import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWithInstrument } from '../testing/instrument.js';

const figures = ({ open, high, low, close, volume }) =>
  [open, high, low, close, volume].map(Number);
const PRICES = '1200.5,1250.25,1190,1234.5';
const PRICES_DE = '1.200,5;1.250,25;1.190,0;1.234,5';
const QUOTED = '"1.234,50","1.200,50","1.250,25","1.190,00","5,50K","0,26%"';

// Each holds the bar of 15 March 2024, written as that source writes it.
const DAILY = {
  'a title and empty rows': `Acme, daily\n\nDATE,OPEN,HIGH,LOW,CLOSE,VOLUME\n,\n2024-03-15,${PRICES},5500\n`,
  "Yahoo's page": `Date\tOpen\tHigh\tLow\tClose*\tAdj Close**\tVolume\nMar 15, 2024\t1,200.50\t1,250.25\t1,190.00\t1,234.50\t1,100.00\t5,500`,
  "yfinance's three header rows": `Price,Open,High,Low,Close,Volume\nTicker,A,A,A,A,A\nDate,,,,,\n2024-03-15,${PRICES},5500`,
  'Investing.com in German': `"Datum","Zuletzt","Eröffn.","Hoch","Tief","Vol.","+/- %"\n"15.03.2024",${QUOTED}`,
  'Investing.com in French': `"Date","Dernier","Ouv."," Plus Haut","Plus Bas","Vol.","Variation %"\n"15/03/2024",${QUOTED}`,
  'Investing.com in Spanish': `"Fecha","Último","Apertura","Máximo","Mínimo","Vol.","% var."\n"15.03.2024",${QUOTED}`,
  'Investing.com in Italian': `"Data","Ultimo","Apertura","Massimo","Minimo","Vol.","Var. %"\n"15.03.2024",${QUOTED}`,
  'Investing.com in Dutch': `"Datum","Laatste","Open","Hoog","Laag","Vol.","+/- %"\n"15-03-2024",${QUOTED}`,
  'Investing.com in Polish': `"Data","Ostatnio","Otwarcie","Max.","Min.","Wol.","Zmiana%"\n"15.03.2024",${QUOTED}`,
  'the Bombay exchange': `Date,Open Price,High Price,Low Price,Close Price,No.of Shares,No. of Trades\n15-March-2024,${PRICES},5500,70`,
  "German Excel's code page": Buffer.from(
    `sep=;\r\nDatum;Eröffnung;Höchst;Tief;Schluss;Stück\r\n15. Mrz 24;${PRICES_DE};5.500`,
    'latin1',
  ),
  "Excel's UTF-16 and day numbers": Buffer.from(
    `\uFEFFDate,Open,High,Low,Close (USD),Volume\r\n45366,${PRICES},5.5E+03`,
    'utf16le',
  ),
  'a date in Spanish words': `Fecha;Apertura;Máximo;Mínimo;Cierre;Volumen\n15 de marzo de 2024;${PRICES_DE} €;5.500`,
  Bloomberg: `Security,ACME US Equity\n\nDates,PX_OPEN,PX_HIGH,PX_LOW,PX_LAST,PX_VOLUME\n3/14/2024,#N/A N/A,#N/A N/A,#N/A N/A,#N/A N/A,#N/A N/A\n3/15/2024,${PRICES},5500`,
  "Bloomberg's price table": `Date,Open,High,Low,Last Px,Volume\nFr 03/15/24,${PRICES},5500`,
  "Refinitiv's price history": `ACME.O\nPrice,Volume,%Volume\n${'1 - 2,300,2%\n'.repeat(40)}Exchange Date,Open,High,Low,Close,Volume\n15-Mar-2024,${PRICES},5500`,
  "Refinitiv's fields": `Date,OPEN_PRC,HIGH_1,LOW_1,TRDPRC_1,ACVOL_UNS\n2024-03-15,${PRICES},5500`,
  'Yahoo in German': `Datum;Eröffnen;Hoch;Tief;Schließen;Adj Close;Volumen\n15. März 2024;${PRICES_DE};1.100,0;5.500`,
  'Börse Frankfurt': `Datum;Eröffnung;Tageshoch;Tagestief;Schluss;Umsatz in €;Umsatz in Stück\n15.03.24;${PRICES_DE};9.000;5.500`,
  "MetaTrader's shares": `<DATE>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<TICKVOL>,<VOL>\n2024.03.15,${PRICES},70,5500`,
  'a previous close beside the last': `Date,Prev.Close,Open,High,Low,Last,Volume\n2024-03-15,1199,${PRICES},5500`,
  Euronext: `"Historical Data"\nDate;Open;High;Low;Last;Close;Number of Shares;Turnover\n15/03/2024;1200.5;1250.25;1190;1230;1234.5;5500;6789750;1221.5`,
  Boursorama: `date\touv\thaut\tbas\tclot\tvol\tdevise\t\n15/03/2024 00:00\t${PRICES.replaceAll(',', '\t')}\t5500\tEUR\t`,
  "Stooq's bulk files": `<TICKER>,<PER>,<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<VOL>,<OPENINT>\nACME.US,D,20240315,000000,${PRICES},5500,0`,
  TradingView: `time,open,high,low,close,Volume,Volume MA\n1710509400,${PRICES},5500,NaN`,
  quantmod: `"Index","ACME.Open","ACME.High","ACME.Low","ACME.Close","ACME.Volume"\n"2024-03-15",${PRICES},5500`,
};

// Each holds the minutes 14:30 and 14:31 UTC of that day.
const twice = (head, row) => `${head}\n${row(0)}\n${row(1)}`;
const INTRADAY = {
  'MetaTrader 5': [
    twice(
      '<DATE>\t<TIME>\t<OPEN>\t<HIGH>\t<LOW>\t<CLOSE>\t<TICKVOL>\t<VOL>',
      (minute) => `2024.03.15\t16:3${minute}:00\t${PRICES.replaceAll(',', '\t')}\t5500\t0`,
    ),
    { tz: 'Europe/Athens' },
  ],
  'MetaTrader 4': [
    twice('', (minute) => `2024.03.15,14:3${minute},${PRICES},5500`),
    { tz: 'UTC', columns: 'date,time,open,high,low,close,volume' },
  ],
  Finam: [
    twice(
      '<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<VOL>',
      (minute) => `20240315,173${minute}00,${PRICES},5500`,
    ),
    { tz: 'Europe/Moscow' },
  ],
  NinjaTrader: [
    twice('', (minute) => `20240315 103${minute}00;${PRICES.replaceAll(',', ';')};5500`),
    { tz: 'America/New_York', columns: 'date,open,high,low,close,volume' },
  ],
  'Binance, in microseconds': [
    twice('', (minute) => `${(1710513000 + minute * 60) * 1e6},${PRICES},5500,1,2,3,4,5,0`),
    { columns: 'date,open,high,low,close,volume' },
  ],
  'Binance futures': [
    twice(
      'open_time,open,high,low,close,volume,close_time',
      (minute) => `${(1710513000 + minute * 60) * 1e3},${PRICES},5500,1`,
    ),
  ],
  Dukascopy: [
    twice(
      'Gmt time,Open,High,Low,Close,Volume',
      (minute) => `15.03.2024 14:3${minute}:00.000,${PRICES},5500`,
    ),
  ],
  'US Excel': [
    twice(
      'Date,Open,High,Low,Close,Volume',
      (minute) => `3/15/2024 10:3${minute} AM,${PRICES},5500`,
    ),
    { tz: 'America/New_York' },
  ],
};

test('daily bars read alike from every source', async (t) => {
  for (const [source, text] of Object.entries(DAILY)) {
    await t.test(source, async (t) => {
      const { load, bars } = await startWithInstrument(t);
      await load(text);
      const read = (await bars()).map((bar) => [bar.time, ...figures(bar)]);
      assert.deepEqual(read, [['2024-03-15', 1200.5, 1250.25, 1190, 1234.5, 5500]]);
    });
  }
});

test('intraday bars read alike from every source, and sum into their day', async (t) => {
  for (const [source, [text, flags]] of Object.entries(INTRADAY)) {
    await t.test(source, async (t) => {
      const { load, bars } = await startWithInstrument(t, { exchange: 'XNYS' });
      await load(text, flags);
      const minutes = await bars('interval=1m&from=2024-03-15&to=2024-03-15');
      assert.deepEqual(
        minutes.map(({ time }) => time.slice(0, 16)),
        ['2024-03-15T14:30', '2024-03-15T14:31'],
      );
      assert.deepEqual((await bars()).map(figures), [[1200.5, 1250.25, 1190, 1234.5, 11000]]);
    });
  }
});

for (const [kind, exchange, stamp] of [
  ['the FX day that opens the evening before', 'FX', '1710450000'],
  ["Tokyo's midnight written in UTC", 'XTKS', '2024-03-14 15:00:00+00:00'],
  ["Tokyo's midnight written with its offset", 'XXXX', '2024-03-15 00:00:00+09:00'],
  ['midnight UTC for a New York share', 'XNYS', '2024-03-15T00:00:00Z'],
]) {
  test(`a daily bar timed at ${kind} lands on its trading day`, async (t) => {
    const { load, bars } = await startWithInstrument(t, { exchange });
    await load(`time,close\n${stamp},5`);
    assert.equal((await bars())[0].time, '2024-03-15');
  });
}

for (const [kind, stamps, days] of [
  ['opening in UTC', ['10T21:00Z', '14T21:00Z'], ['11', '15']],
  [
    'opening in local time',
    ['08T00:00+02:00', '10T23:00+02:00', '11T23:00+02:00'],
    ['08', '11', '12'],
  ],
  ['close', ['07T21:00Z', '08T21:00Z'], ['07', '08']],
  ['last second', ['09T23:59:59Z', '10T23:59:59Z'], ['09', '10']],
]) {
  test(`with no calendar, daily bars timed at their ${kind} land on their own day`, async (t) => {
    const { load, bars } = await startWithInstrument(t, { exchange: 'XXXX' });
    await load(['time,close', ...stamps.map((stamp) => `2024-03-${stamp},5`)].join('\n'));
    assert.deepEqual(
      (await bars()).map(({ time }) => time.slice(8)),
      days,
    );
  });
}
