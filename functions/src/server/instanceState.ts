import type {ServerContext} from './context';

/** Returns a getter for a value that is created once per server instance and key. */
export function defineInstanceState<Context extends ServerContext, Value>(
  createValue: (context: Context) => Value,
  getKey: (context: Context) => string = () => '',
): (context: Context) => Value {
  const valuesByInstance = new WeakMap<object, Map<string, Value>>();
  return context => {
    const values = valuesByInstance.get(context.instanceKey) ?? new Map<string, Value>();
    const value = values.get(getKey(context)) ?? createValue(context);
    valuesByInstance.set(context.instanceKey, values.set(getKey(context), value));
    return value;
  };
}
