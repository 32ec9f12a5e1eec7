const US_GAAP = {
  revenue: [
    'Revenues',
    'RevenueFromContractWithCustomerExcludingAssessedTax',
    'RevenuesNetOfInterestExpense',
    'SalesRevenueNet',
    'RevenueFromContractWithCustomerIncludingAssessedTax',
    'RegulatedAndUnregulatedOperatingRevenue',
    'RealEstateRevenueNet',
  ],
  goodsRevenue: ['SalesRevenueGoodsNet'],
  servicesRevenue: ['SalesRevenueServicesNet'],
  netInterestIncome: ['InterestIncomeExpenseNet'],
  noninterestIncome: ['NoninterestIncome'],
  costOfRevenue: ['CostOfRevenue', 'CostOfGoodsAndServicesSold', 'CostOfGoodsSold'],
  grossProfit: ['GrossProfit'],
  researchAndDevelopment: [
    'ResearchAndDevelopmentExpense',
    'ResearchAndDevelopmentExpenseExcludingAcquiredInProcessCost',
  ],
  sellingAndAdministrative: ['SellingGeneralAndAdministrativeExpense'],
  creditLosses: ['ProvisionForLoanLeaseAndOtherLosses', 'ProvisionForLoanAndLeaseLosses'],
  noninterestExpense: ['NoninterestExpense'],
  operatingIncome: ['OperatingIncomeLoss'],
  pretaxIncome: [
    'IncomeLossFromContinuingOperationsBeforeIncomeTaxesExtraordinaryItemsNoncontrollingInterest',
    'IncomeLossFromContinuingOperationsBeforeIncomeTaxesMinorityInterestAndIncomeLossFromEquityMethodInvestments',
  ],
  incomeTax: ['IncomeTaxExpenseBenefit'],
  netIncome: ['NetIncomeLoss', 'NetIncomeLossAvailableToCommonStockholdersBasic', 'ProfitLoss'],
  basicEps: [
    'EarningsPerShareBasic',
    'EarningsPerShareBasicAndDiluted',
    'NetIncomeLossPerOutstandingLimitedPartnershipUnitBasicNetOfTax',
  ],
  dilutedEps: [
    'EarningsPerShareDiluted',
    'EarningsPerShareBasicAndDiluted',
    'NetIncomeLossNetOfTaxPerOutstandingLimitedPartnershipUnitDiluted',
  ],
  dilutedShares: [
    'WeightedAverageNumberOfDilutedSharesOutstanding',
    'WeightedAverageNumberOfShareOutstandingBasicAndDiluted',
  ],
  cash: ['CashAndCashEquivalentsAtCarryingValue', 'CashAndDueFromBanks', 'Cash'],
  receivables: ['AccountsReceivableNetCurrent'],
  inventory: ['InventoryNet'],
  currentAssets: ['AssetsCurrent'],
  loans: [
    'FinancingReceivableExcludingAccruedInterestAfterAllowanceForCreditLoss',
    'LoansAndLeasesReceivableNetReportedAmount',
  ],
  property: [
    'PropertyPlantAndEquipmentNet',
    'PropertyPlantAndEquipmentAndFinanceLeaseRightOfUseAssetAfterAccumulatedDepreciationAndAmortization',
  ],
  goodwill: ['Goodwill'],
  totalAssets: ['Assets'],
  currentLiabilities: ['LiabilitiesCurrent'],
  deposits: ['Deposits'],
  longTermDebt: ['LongTermDebtNoncurrent', 'LongTermDebtAndCapitalLeaseObligations'],
  totalLiabilities: ['Liabilities'],
  equity: [
    'StockholdersEquity',
    'StockholdersEquityIncludingPortionAttributableToNoncontrollingInterest',
  ],
  operatingCashFlow: [
    'NetCashProvidedByUsedInOperatingActivities',
    'NetCashProvidedByUsedInOperatingActivitiesContinuingOperations',
  ],
  depreciation: [
    'DepreciationDepletionAndAmortization',
    'DepreciationAndAmortization',
    'DepreciationAmortizationAndAccretionNet',
  ],
  investingCashFlow: [
    'NetCashProvidedByUsedInInvestingActivities',
    'NetCashProvidedByUsedInInvestingActivitiesContinuingOperations',
  ],
  capitalExpenditure: [
    'PaymentsToAcquirePropertyPlantAndEquipment',
    'PaymentsToAcquireProductiveAssets',
  ],
  financingCashFlow: [
    'NetCashProvidedByUsedInFinancingActivities',
    'NetCashProvidedByUsedInFinancingActivitiesContinuingOperations',
  ],
  dividendsPaid: ['PaymentsOfDividends', 'PaymentsOfDividendsCommonStock'],
  buybacks: ['PaymentsForRepurchaseOfCommonStock'],
};

const IFRS = {
  revenue: ['Revenue', 'RevenueAndOperatingIncome', 'RevenueFromContractsWithCustomers'],
  netInterestIncome: ['InterestRevenueExpense'],
  costOfRevenue: ['CostOfSales'],
  grossProfit: ['GrossProfit'],
  researchAndDevelopment: ['ResearchAndDevelopmentExpense'],
  sellingAndAdministrative: ['SellingGeneralAndAdministrativeExpense'],
  operatingIncome: ['ProfitLossFromOperatingActivities'],
  pretaxIncome: ['ProfitLossBeforeTax'],
  incomeTax: ['IncomeTaxExpenseContinuingOperations'],
  netIncome: ['ProfitLossAttributableToOwnersOfParent', 'ProfitLoss'],
  basicEps: ['BasicEarningsLossPerShare', 'BasicAndDilutedEarningsLossPerShare'],
  dilutedEps: ['DilutedEarningsLossPerShare', 'BasicAndDilutedEarningsLossPerShare'],
  dilutedShares: ['AdjustedWeightedAverageShares'],
  cash: ['CashAndCashEquivalents'],
  receivables: ['TradeAndOtherCurrentReceivables', 'CurrentTradeReceivables'],
  inventory: ['Inventories'],
  currentAssets: ['CurrentAssets'],
  loans: ['LoansAndAdvancesToCustomers'],
  property: ['PropertyPlantAndEquipment'],
  goodwill: ['Goodwill'],
  totalAssets: ['Assets'],
  currentLiabilities: ['CurrentLiabilities'],
  deposits: ['DepositsFromCustomers'],
  longTermDebt: ['LongtermBorrowings'],
  totalLiabilities: ['Liabilities'],
  equity: ['EquityAttributableToOwnersOfParent', 'Equity'],
  operatingCashFlow: [
    'CashFlowsFromUsedInOperatingActivities',
    'CashFlowsFromUsedInOperations',
    'CashFlowsFromUsedInOperatingActivitiesContinuingOperations',
  ],
  depreciation: [
    'AdjustmentsForDepreciationAndAmortisationExpense',
    'DepreciationAndAmortisationExpense',
  ],
  investingCashFlow: ['CashFlowsFromUsedInInvestingActivities'],
  capitalExpenditure: ['PurchaseOfPropertyPlantAndEquipmentClassifiedAsInvestingActivities'],
  financingCashFlow: ['CashFlowsFromUsedInFinancingActivities'],
  dividendsPaid: ['DividendsPaidClassifiedAsFinancingActivities'],
  buybacks: ['PaymentsToAcquireOrRedeemEntitysShares'],
};

const TAXONOMIES = { 'us-gaap': US_GAAP, 'ifrs-full': IFRS };

export const CONTRACT_REVENUE = [
  'us-gaap:RevenueFromContractWithCustomerExcludingAssessedTax',
  'us-gaap:RevenueFromContractWithCustomerIncludingAssessedTax',
  'ifrs-full:RevenueFromContractsWithCustomers',
];
export const COVER_SHARES = 'dei:EntityCommonStockSharesOutstanding';
export const BALANCE_SHARES = 'us-gaap:CommonStockSharesOutstanding';

/** The concepts that may report a line, best first. They are tried afresh for every period. */
export function conceptsOf(lineKey, preferredTaxonomy = 'us-gaap') {
  return [...new Set([preferredTaxonomy, ...Object.keys(TAXONOMIES)])].flatMap((taxonomy) =>
    (TAXONOMIES[taxonomy][lineKey] ?? []).map((name) => `${taxonomy}:${name}`),
  );
}

export const KNOWN_CONCEPTS = new Set([
  COVER_SHARES,
  BALANCE_SHARES,
  ...Object.keys(US_GAAP).flatMap((key) => conceptsOf(key)),
]);
