/** Builds each key's value once. For Intl formatters, which cost far more to make than to use. */
export function cached<Key, Value>(
  build: (key: Key) => Value,
  values: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown } = new Map(),
) {
  return (key: Key) => {
    const value = values.get(key) ?? build(key);
    values.set(key, value);
    return value;
  };
}

/** The same, for as long as the key lives. */
export const cachedWeakly = <Key extends object, Value>(build: (key: Key) => Value) =>
  cached(build, new WeakMap<Key, Value>());

const MOST_RECENT = 2000;

/** The same, for keys that never run out, such as instants. When it is full it starts over. */
export function cachedRecently<Key, Value>(build: (key: Key) => Value) {
  const values = new Map<Key, Value>();
  return cached((key: Key) => {
    if (values.size >= MOST_RECENT) values.clear();
    return build(key);
  }, values);
}
