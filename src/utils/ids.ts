import uuid from 'react-native-uuid';

/** Returns a UUID for a record or mutation. It is not cryptographically random. */
export function createId(): string {
  return uuid.v4();
}

/** Returns a UUID that is equal on every device for equal `parts`, which must be ASCII. */
export function deriveId(namespaceId: string, ...parts: string[]): string {
  return String(uuid.v5(parts.join('/'), namespaceId));
}
