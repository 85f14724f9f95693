/** Builds each key's value once. For Intl formatters, which cost far more to make than to use. */
export function cached<Key, Value>(build: (key: Key) => Value) {
  const values = new Map<Key, Value>();
  return (key: Key) => {
    const value = values.get(key) ?? build(key);
    values.set(key, value);
    return value;
  };
}
