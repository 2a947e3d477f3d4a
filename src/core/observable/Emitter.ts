export type Listener<Value> = (value: Value) => void;
export type Unsubscribe = () => void;

export class Emitter<Value = void> {
  protected readonly listeners = new Set<Listener<Value>>();

  subscribe(listener: Listener<Value>): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}

/** Queues values while it has no listener and delivers them once, to the next subscriber. */
export class BufferedEmitter<Value> extends Emitter<Value> {
  private readonly pendingValues: Value[] = [];

  override subscribe(listener: Listener<Value>): Unsubscribe {
    const unsubscribe = super.subscribe(listener);
    this.pendingValues.splice(0).forEach(value => listener(value));
    return unsubscribe;
  }

  override emit(value: Value): void {
    if (this.listeners.size === 0) {
      this.pendingValues.push(value);
    }
    super.emit(value);
  }
}
