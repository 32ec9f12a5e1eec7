import { readTableInBatches } from '../../importing/table.js';

const FULL_STAMP = /^\d{9}|\d[-./]\d.*:/;

// Best first, without case, accents or punctuation. yfinance heads its date column "Price",
// R heads it "Index", and German "Volumen" is often turnover.
const HEADINGS = {
  date: `unix unixtimestamp date dates datetime timestamp tradedate tradingdate tradingday
    exchangedate navdate pricedate observationdate dtyyyymmdd datum datumzeit handelstag fecha data
    giorno jour seance day opentime timeopen gmttime utctime localtime time zeit index price`,
  time: 'time uhrzeit zeit heure hora ora tijd',
  open: `open openprice openingprice pxopen priceopen erster ersterkurs eroffnung eroeffnung eroffn
    eroffnungskurs ouverture ouv premier coursdouverture apertura abertura opening openingskoers
    otwarcie bidopen o`,
  high: `high highprice pxhigh pricehigh hoch hochst hochstkurs tageshoch plushaut haut maximo maxima
    massimo prezzomassimo hoog hoogste najwyzszy max bidhigh h`,
  low: `low lowprice pxlow pricelow tief tiefst tiefstkurs tagestief plusbas bas minimo minima
    prezzominimo laag laagste najnizszy min bidlow l`,
  close: `close closelast closeprice closingprice closing pxlast priceclose settle settlement last
    lastprice schlusskurs schluss zuletzt letzter letzterkurs cloture clot coursdecloture dernier
    fermer cierre cerrar ultimo chiusura prezzodichiusura ultimoprezzo fechamento slot slotkoers
    laatste zamkniecie bidclose price kurs cours precio prezzo koers nav netassetvalue
    valeurliquidative valorliquidativo c adjclose adjustedclose value`,
  adjustedClose: 'adjclose adjustedclose',
  volume: `stuecke stucke stuck numberofshares sharestraded totaltradedquantity volume pxvolume
    tickvol tickvolume vol volumen volumi wolumen v`,
  symbol: 'ticker symbol ric',
  split: 'stocksplits splitcoefficient splitfactor splitratio splits split',
};
const COLUMNS = Object.fromEntries(
  Object.entries(HEADINGS).map(([field, names]) => [field, names.split(/\s+/)]),
);

/** A bar file's rows, in batches. `columns` is the operator's own list of its headings. */
export const readBarRows = (file, { columns }) =>
  readTableInBatches(file, {
    columns: COLUMNS,
    required: ['date', 'close'],
    headings: columns?.split(',').map((name) => name.trim()),
    hint: ' Name the columns in order, such as --columns date,open,high,low,close,volume.',
  });

/** A row's date and time as one text. A bare `930` is 09:30, or 00:09:30 `withSeconds`. */
export function stampText({ date, time }, withSeconds) {
  if (!time || time === date || date?.includes(':')) return date;
  if (FULL_STAMP.test(time)) return time;
  if (!/^\d{1,6}$/.test(time)) return `${date} ${time}`;
  const digits = time.padStart(withSeconds || time.length > 4 ? 6 : 4, '0');
  return `${date} ${digits.match(/../g).join(':')}`;
}
