import { MAX_NAME_LENGTH } from '@patiowright/core';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../constants/timeouts';

/** Normalizes typed text: `searchText` filters on the phone, and `debouncedSearchText` goes to the server. */
export function useSearchText(search: string): { searchText: string; debouncedSearchText: string } {
  const searchText = search.trim().toLowerCase().slice(0, MAX_NAME_LENGTH);
  const [debouncedSearchText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  return { searchText, debouncedSearchText };
}
