import type { ApiErrorDetails, Page } from '@patiowright/core';
import type { ApiClient, ApiResponse } from '../../../dev/apiClient';

export function expectApiError(response: ApiResponse<unknown>, status: number, error: Partial<ApiErrorDetails>): void {
  expect({ status: response.status, body: response.body }).toMatchObject({ status, body: { error } });
}

export function sendConcurrently<Result>(
  count: number,
  sendRequest: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_value, index) => sendRequest(index)));
}

export function countByStatus(responses: ApiResponse<unknown>[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Follows `nextCursor` to the end of a list, and returns the items of each page. */
export async function fetchPages<Item>(
  client: ApiClient,
  path: string,
  query: Record<string, string> = {},
): Promise<Item[][]> {
  const { items, nextCursor } = await client.requestJson<Page<Item>>('GET', `${path}?${new URLSearchParams(query)}`);
  const laterPages = nextCursor ? await fetchPages<Item>(client, path, { ...query, cursor: nextCursor }) : [];
  return [items, ...laterPages];
}

export async function fetchNames(client: ApiClient, path: string, query?: Record<string, string>): Promise<string[]> {
  const pages = await fetchPages<{ name: string }>(client, path, query);
  return pages.flat().map(item => item.name);
}
