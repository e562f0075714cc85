/** Selects the same element of `options` for the same `key`, on every device. */
export function selectByHash<Option>(options: readonly Option[], key: string): Option {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  const option = options[hash % options.length];
  if (option === undefined) throw new Error('options must not be empty');
  return option;
}
