/** An immutable list, entered at its last value. Appending costs the same in hour 4 as in minute 1. */
export type LinkedList<Value> = { readonly value: Value; readonly previous: LinkedList<Value> } | null;

export function appendValue<Value>(list: LinkedList<Value>, value: Value): LinkedList<Value> {
  return { value, previous: list };
}

export function dropLastWhile<Value>(
  list: LinkedList<Value>,
  shouldDrop: (value: Value) => boolean,
): LinkedList<Value> {
  let node = list;
  while (node && shouldDrop(node.value)) node = node.previous;
  return node;
}

/** The values in order, from the last one that satisfies `isFirst`; all of them if none does. */
export function listValues<Value>(list: LinkedList<Value>, isFirst?: (value: Value) => boolean): Value[] {
  const values: Value[] = [];
  for (let node = list; node; node = node.previous) {
    values.push(node.value);
    if (isFirst?.(node.value)) break;
  }
  return values.reverse();
}
