import { roleSchema } from '@sampan/domain/staff/schema';

import accountList from './accounts.json';

export const ACCOUNTS = accountList.map((account) => ({
  ...account,
  role: roleSchema.parse(account.role),
}));

export type Account = (typeof ACCOUNTS)[number];

export function getAccount(id: string): Account {
  const account = ACCOUNTS.find((candidate) => candidate.id === id);
  if (!account) throw new Error(`dev/accounts.json has no account with the id ${id}`);
  return account;
}
