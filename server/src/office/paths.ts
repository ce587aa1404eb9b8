export const OFFICE_PATHS = {
  root: '/office',
  signIn: '/office/sign-in',
  signOut: '/office/sign-out',
  orders: '/office/orders',
  catalog: '/office/catalog',
  newProduct: '/office/catalog/new-product',
  newAddOn: '/office/catalog/new-add-on',
  reports: '/office/reports',
} as const;

export type QueryParameters = Record<string, string | number | undefined>;

export function buildOrderPath(orderId: string): string {
  return `${OFFICE_PATHS.orders}/${orderId}`;
}

export function buildProductPath(sku: string): string {
  return `${OFFICE_PATHS.catalog}/products/${sku}`;
}

export function buildReportReviewPath(reportId: string): string {
  return `${OFFICE_PATHS.reports}/${reportId}/review`;
}

/** Omits the parameters that have no value. */
export function appendQuery(path: string, parameters: QueryParameters): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value) {
      query.set(name, String(value));
    }
  }
  return query.size > 0 ? `${path}?${query}` : path;
}
