import { TOPICS } from '@fmd/core/news.js';

const rules = (table) =>
  Object.entries(table).map(([name, words]) => [name, new RegExp(`\\b(?:${words})\\b`, 'i')]);

// Only their capitals tell these from "fed" and "us".
const spellOut = (text) =>
  text.replace(/\bFed\b(?! [Uu]p)/g, 'Federal Reserve').replace(/\bUS\b/g, 'United States');

const TOPIC_RULES = rules({
  earnings:
    'earnings|(?:quarterly|annual|quarter|half-year) (?:results|profit)|profit (?:warning|rises|falls|beats|misses)',
  deals:
    'mergers?|acquisitions?|acquires?|takeover|buyout|ipos?|m&a|(?:agrees|talks|deal|bid) to buy',
  economy:
    'economy|economic|inflation|gdp|unemployment|payrolls|recession|retail sales|budget deficits?|tariffs?',
  central_banks:
    'central banks?|federal reserve|fomc|ecb|boj|pboc|bank of (?:england|japan)|interest rates?|monetary policy|rate (?:cuts?|hikes?|decisions?)',
  equities: 'stocks|equities|stock market|buyback',
  bonds: 'bonds?|treasuries|gilts?|yields|fixed income',
  fx: 'forex|currency|currencies|euro|yen|yuan|sterling|rupee',
  commodities: 'commodity|commodities|oil|crude|gold|copper|wheat|natural gas|opec',
  crypto: 'crypto\\w*|bitcoin|stablecoins?|blockchain',
  technology: 'technology|tech|software|semiconductors?|chipmakers?|artificial intelligence',
  regulation: 'regulators?|regulation|antitrust|watchdog|sanctions',
});

const MARKET_RULES = rules({
  americas: 'americas?|united states|u\\.s|wall street|federal reserve|canada|brazil\\w*|mexico',
  europe: 'europe\\w*|euro zone|ecb|uk|britain|german\\w*|france|french|italy|spain|swiss',
  asia: 'asia\\w*|china|chinese|japan\\w*|boj|india\\w*|korea\\w*|australia\\w*|hong kong|taiwan\\w*|singapore|new zealand|tokyo|beijing',
  mea: 'middle east|africa\\w*|saudi|dubai|israel\\w*|nigeria\\w*|egypt\\w*',
});

const matching = (table, text) => table.filter(([, rule]) => rule.test(text)).map(([name]) => name);

/** Topics and market, from the source's own categories and from the headline. */
export function classify({ headline, topics, market }) {
  const text = spellOut([headline, ...topics].join('\n'));
  const given = topics.map((topic) => topic.toLowerCase());
  const found = new Set([...given, ...matching(TOPIC_RULES, text)]);
  const markets = matching(MARKET_RULES, text);
  return {
    topics: TOPICS.filter((topic) => found.has(topic)),
    market: market ?? (markets.length === 1 ? markets[0] : 'global'),
  };
}
