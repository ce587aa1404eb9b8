import type { AppStore } from './createAppStore';
import { observeState } from './observeState';
import type { RootState } from './rootReducer';

export async function waitUntil(store: AppStore, predicate: (state: RootState) => boolean): Promise<void> {
  if (predicate(store.getState())) {
    return;
  }
  await new Promise<void>(resolve => {
    const stopObserving = observeState(store, predicate, () => {
      stopObserving();
      resolve();
    });
  });
}
