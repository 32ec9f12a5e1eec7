import { invalid } from '@fmd/core/errors.js';
import { headingKey, readTableInBatches } from '../../importing/table.js';

// Best first, without case, accents or punctuation. yfinance heads its date column "Price",
// R heads it "Index", and German "Volumen" is often turnover.
const HEADINGS = {
  date: `unix unixtimestamp date dates datetime timestamp tradedate tradingdate tradingday
    exchangedate navdate pricedate observationdate dtyyyymmdd datum datumzeit handelstag fecha data
    giorno jour seance day opentime timeopen gmttime utctime localtime time zeit index price`,
  time: 'time uhrzeit zeit heure hora ora tijd',
  open: `open openprice openingprice pxopen priceopen erster ersterkurs eroffnung eroeffnung eroffn
    eroffnungskurs ouverture ouv premier coursdouverture apertura abertura opening openingskoers
    otwarcie eroffnen offnen tradeopen openprc bidopen o`,
  high: `high highprice pxhigh pricehigh hoch hochst hochstkurs tageshoch plushaut haut maximo maxima
    massimo prezzomassimo hoog hoogste najwyzszy max
    dailyhigh tradehigh high1 bidhigh h`,
  low: `low lowprice pxlow pricelow tief tiefst tiefstkurs tagestief plusbas bas minimo minima
    prezzominimo laag laagste najnizszy min dailylow tradelow low1 bidlow l`,
  close: `close closelast closeprice closingprice closing pxlast priceclose tradeclose
    closeclosepriceadjustedforsplits settle settlement last lastprice lastpx trdprc1
    schlusskurs schluss schlieen zuletzt letzter letzterkurs cloture clot coursdecloture dernier
    fermer cierre cerrar ultimo chiusura prezzodichiusura ultimoprezzo fechamento slot slotkoers
    laatste zamkniecie ostatnio bidclose price kurs cours precio prezzo koers nav netassetvalue
    valeurliquidative valorliquidativo c adjclose adjustedclose value`,
  adjustedClose: 'adjclose adjustedclose',
  volume: `stuecke stucke stuck umsatzinstuck numberofshares nombredetitres sharestraded noofshares
    totaltradedquantity tottrdqty volume pxvolume totalvolume tradevolume acvoluns realvolume vol
    volumen volumi wolumen wol v`,
  tickVolume: 'tickvol tickvolume',
  symbol: 'ticker symbol ric instrument security isin',
  split: 'stocksplits splitcoefficient splitfactor splitratio splits split',
};
const COLUMNS = Object.fromEntries(
  Object.entries(HEADINGS).map(([field, names]) => [field, names.split(/\s+/)]),
);

const KNOWN = new Set(Object.values(COLUMNS).flat());

/** A misspelt name would drop its column without a word. */
function readNames(columns) {
  const names = columns.split(',').map((name) => name.trim());
  const unknown = names.find((name) => headingKey(name) && !KNOWN.has(headingKey(name)));
  if (!unknown) return names;
  throw invalid(
    `--columns has "${unknown}". Use date, time, open, high, low, close, volume, or - to pass over.`,
  );
}

/** A bar file's rows, in batches. `columns` is the operator's own list of its headings. */
export const readBarRows = (file, { columns }) =>
  readTableInBatches(file, {
    columns: COLUMNS,
    required: ['date', 'close'],
    headings: columns && readNames(columns),
    hint: ' Name the columns in order, such as --columns date,open,high,low,close,volume.',
  });
