import { useSyncExternalStore } from 'react';
import type { Observable } from '../../fakes/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function Checkbox({ label, value }: { label: string; value: Observable<boolean> }) {
  return (
    <label>
      <span>{label}</span>
      <input type="checkbox" checked={useObservable(value)} onChange={event => value.setValue(event.target.checked)} />
    </label>
  );
}

type SelectProps<Option> = { label: string; options: readonly Option[]; value: Observable<Option> };

export function Select<Option extends string>({ label, options, value }: SelectProps<Option>) {
  return (
    <label>
      <span>{label}</span>
      <select value={useObservable(value)} onChange={event => value.setValue(options[event.target.selectedIndex])}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
