/** The query endpoints whose results are kept on the device, for a cold start without a connection. */
export const PERSISTED_ENDPOINT_NAMES: readonly string[] = [
  'getMe',
  'getBillingAccount',
  'getTeam',
  'getCatalog',
  'listClients',

  'listQuotes',
  'getQuote',
  'listOrders',
  'getOrder',
  'listRenders',
  'getCompanyProfile',
];

/** At launch, the least recently fetched results beyond this count are removed. */
export const MAX_PERSISTED_QUERY_COUNT = 300;
