import type { Catalog } from '@patiowright/core';
import { selectCatalog } from '../store/api/catalogApi';
import { useAppSelector } from '../store/hooks';

export function useCatalog(): Catalog {
  return useAppSelector(selectCatalog);
}
