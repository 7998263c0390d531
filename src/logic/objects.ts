import isEqual from 'fast-deep-equal';

/** Drops the properties whose value is null or undefined. */
export function omitNullish<Source extends object>(
  source: Source,
): { [Key in keyof Source]?: NonNullable<Source[Key]> } {
  return Object.fromEntries(
    Object.entries(source).filter(([, value]) => value !== null && value !== undefined),
  ) as {
    [Key in keyof Source]?: NonNullable<Source[Key]>;
  };
}

/** The properties of `source` whose value differs from that in `previous`. */
export function pickChangedFields<Source extends object>(source: Source, previous: Source): Partial<Source> {
  return Object.fromEntries(
    Object.entries(source).filter(([key, value]) => !isEqual(value, previous[key as keyof Source])),
  ) as Partial<Source>;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function mapValues<Source extends object, Value>(
  source: Source,
  mapValue: (value: Source[keyof Source]) => Value,
): Record<keyof Source, Value> {
  const entries = Object.entries(source).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries);
}
