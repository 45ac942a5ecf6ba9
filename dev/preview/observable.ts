import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../src/shared/device';

/** A value that lives outside React and that components can follow. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach(listener => listener());
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
