const lines = (statement, rows) =>
  rows.map(([key, label, traits]) => ({ key, label, statement, kind: 'money', ...traits }));

export const STATEMENTS = [
  { key: 'income', label: 'Income' },
  { key: 'balance', label: 'Balance sheet' },
  { key: 'cashFlow', label: 'Cash flow' },
];

/** Every line in reading order. `kind` is money, perShare or shares; `margin` names its share of revenue. */
export const LINES = [
  ...lines('income', [
    ['revenue', 'Revenue', { total: true }],
    ['netInterestIncome', 'Net interest income', { banksOnly: true }],
    ['noninterestIncome', 'Non-interest income', { banksOnly: true }],
    ['costOfRevenue', 'Cost of revenue'],
    ['grossProfit', 'Gross profit', { total: true, margin: 'Gross margin' }],
    ['researchAndDevelopment', 'Research and development'],
    ['sellingAndAdministrative', 'Selling and administrative'],
    ['creditLosses', 'Provision for credit losses', { banksOnly: true }],
    ['noninterestExpense', 'Non-interest expense', { banksOnly: true }],
    ['operatingIncome', 'Operating income', { total: true, margin: 'Operating margin' }],
    ['pretaxIncome', 'Income before tax'],
    ['incomeTax', 'Income tax'],
    ['netIncome', 'Net income', { total: true, margin: 'Net margin' }],
    ['basicEps', 'Basic EPS', { kind: 'perShare' }],
    ['dilutedEps', 'Diluted EPS', { kind: 'perShare' }],
    ['dilutedShares', 'Diluted shares', { kind: 'shares' }],
  ]),
  ...lines('balance', [
    ['cash', 'Cash and equivalents'],
    ['receivables', 'Receivables'],
    ['inventory', 'Inventory'],
    ['currentAssets', 'Current assets'],
    ['loans', 'Loans', { banksOnly: true }],
    ['property', 'Property and equipment'],
    ['goodwill', 'Goodwill'],
    ['totalAssets', 'Total assets', { total: true }],
    ['currentLiabilities', 'Current liabilities'],
    ['deposits', 'Deposits', { banksOnly: true }],
    ['longTermDebt', 'Long-term debt'],
    ['totalLiabilities', 'Total liabilities', { total: true }],
    ['equity', "Shareholders' equity", { total: true }],
  ]),
  ...lines('cashFlow', [
    ['operatingCashFlow', 'Operating cash flow', { total: true }],
    ['depreciation', 'Depreciation, amortisation'],
    ['investingCashFlow', 'Investing cash flow', { total: true }],
    ['capitalExpenditure', 'Capital expenditure'],
    ['freeCashFlow', 'Free cash flow', { total: true }],
    ['financingCashFlow', 'Financing cash flow', { total: true }],
    ['dividendsPaid', 'Dividends paid'],
    ['buybacks', 'Share buybacks'],
  ]),
];
