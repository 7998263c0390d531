import type { AccountServices } from '@/services/account';

export function createAccountFakes(_adapters: AccountServices): Partial<AccountServices> {
  return {};
}
