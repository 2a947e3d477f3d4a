import {isEqual} from 'es-toolkit';

import {Emitter, type Listener, type Unsubscribe} from './Emitter';

export interface Observable<Value> {
  getValue: () => Value;
  /** Calls listener after each change, not with the current value. */
  subscribe: (listener: Listener<Value>) => Unsubscribe;
}

export class ObservableValue<Value> implements Observable<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = (listener: Listener<Value>): Unsubscribe => this.changes.subscribe(listener);

  /** Ignores a value that is deeply equal to the current one. */
  setValue(value: Value): void {
    if (!isEqual(value, this.value)) {
      this.value = value;
      this.changes.emit(value);
    }
  }
}
