import { Option } from 'commander';
import { importCommand } from '../importing.js';

const HELP = `
Formats:
  CSV with the columns ric, name, assetClass, currency and exchange, and any of companyId,
    decimals, delayMinutes, quoteUnit, pipSize, coupon, maturity, contractMonth and isin
  The SEC's company_tickers.json and company_tickers_exchange.json
  Nasdaq's nasdaqlisted.txt and otherlisted.txt

Example CSV:
  ric,name,assetClass,currency,exchange,decimals
  USD/JPY,US Dollar / Japanese Yen,fx,JPY,FX,3`;

async function importFile(platform, file, options, report) {
  const { importInstruments } = await import('../../market/import-instruments.js');
  return importInstruments(platform, file, report, options);
}

export function register(parent) {
  const description = 'instruments from CSV, the SEC ticker lists or the Nasdaq symbol files';
  importCommand(parent, 'instruments', description, importFile)
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2025').choices(['dmy', 'mdy']))
    .addHelpText('after', HELP);
}
