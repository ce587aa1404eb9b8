/** A value that a test or the preview's panel changes, and that a fake reports to the app. */
export type Observable<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
};

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
