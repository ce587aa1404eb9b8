import { AppState } from 'react-native';
import { DRAFT_WRITE_INTERVAL_MS } from '../../constants/saving';
import type { AppStore } from '../createAppStore';
import { flushDrafts } from './draftThunks';

/** Writes changed drafts at an interval, when the app leaves the foreground, and when the store is replaced. */
export function startDraftAutosave(store: AppStore): () => void {
  const writeChangedDrafts = () => store.dispatch(flushDrafts());
  const intervalId = setInterval(writeChangedDrafts, DRAFT_WRITE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', writeChangedDrafts);

  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
    writeChangedDrafts();
  };
}
