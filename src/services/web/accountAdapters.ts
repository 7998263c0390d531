import type { AccountServices } from '../account';
import type { AppConfig } from '../config';

export function createAccountAdapters(_config: AppConfig): AccountServices {
  return { crashReporter: { reportError: (error) => console.error(error) } };
}
