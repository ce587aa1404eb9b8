import type { AppStore } from './createAppStore';
import type { RootState } from './rootReducer';

/** Calls `onChange` whenever the selected value changes. Returns the function that stops observing. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): () => void {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) {
      onChange(currentValue, previousValue);
    }
  });
}
