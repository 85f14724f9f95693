const randomDigit = () => (crypto.getRandomValues(new Uint8Array(1))[0] ?? 0) % 16;

/** A version 4 UUID. `crypto.randomUUID` is missing from pages served over plain HTTP. */
export const newId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    (place === 'x' ? randomDigit() : 8 + (randomDigit() % 4)).toString(16),
  );
