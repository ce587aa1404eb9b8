import { useIsWideWindow } from './useIsWideWindow';

export function useColumnCount(): number {
  return useIsWideWindow() ? 2 : 1;
}
