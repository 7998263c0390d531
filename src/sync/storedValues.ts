import { getServices } from '@/services';

/** Reads a JSON value from the key-value storage; undefined if it is absent. */
export function readStoredValue<Value>(key: string): Value | undefined {
  const json = getServices().keyValueStorage.getItem(key);
  return json === null ? undefined : (JSON.parse(json) as Value);
}

/** Stores a JSON value, or removes it if undefined. Callers keep a copy in memory, so a full disk interrupts nothing. */
export function writeStoredValue(key: string, value: unknown): void {
  const { keyValueStorage, crashReporter } = getServices();
  try {
    if (value === undefined) keyValueStorage.removeItem(key);
    else keyValueStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    crashReporter.reportError(error);
  }
}
