import {isPlainObject, mapValues} from 'es-toolkit';

// In code an instant is a number, which survives JSON. In Firestore it is a
// timestamp, which the operator can read and a TTL policy can act on.
const INSTANT_FIELD = /^(at|lastSeen|.+At)$/;

type Fields = Record<string, unknown>;

export function toStored(fields: object): Fields {
  return mapValues(fields as Fields, (value, name) => {
    if (typeof value === 'number' && INSTANT_FIELD.test(name)) {
      return new Date(value);
    }
    return isPlainObject(value) ? toStored(value) : value;
  });
}

const isTimestamp = (value: unknown): value is {toMillis(): number} =>
  typeof (value as {toMillis?: unknown} | null)?.toMillis === 'function';

function withInstants(fields: Fields): Fields {
  return mapValues(fields, value => {
    if (isTimestamp(value)) {
      return Math.round(value.toMillis());
    }
    return isPlainObject(value) ? withInstants(value) : value;
  });
}

/** Takes a snapshot, from the phone's SDK or the server's, of a document that exists. */
export const fromStored = (snapshot: {
  id: string;
  data(): Fields | undefined;
}): unknown => ({
  ...withInstants(snapshot.data() ?? {}),
  id: snapshot.id,
});
