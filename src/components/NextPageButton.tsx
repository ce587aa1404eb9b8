import type { PagedQueryState } from '../store/api/queryState';
import { Button } from './Button';

type NextPageButtonProps = { label: string; query: PagedQueryState };

/** Loads the next page of a list that is part of a longer screen, and so cannot load it by scrolling. */
export function NextPageButton({ label, query }: NextPageButtonProps) {
  return <Button label={label} variant="text" isBusy={query.isFetchingNextPage} onPress={query.fetchNextPage} />;
}
