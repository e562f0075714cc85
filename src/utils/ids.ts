import uuid from 'react-native-uuid';

/** Returns a UUID for a record or mutation. It is not cryptographically random. */
export function createId(): string {
  return uuid.v4();
}
