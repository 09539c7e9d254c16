import { takeMailAllowance } from '../../src/accounts/allowances.ts';
import { mailAllowanceOfSource } from '../../src/accounts/sign-in-limits.ts';
import { transact } from '../../src/sync/transaction.ts';

/** Counts emails as sent, without the time that sending them would take. */
export function spendMailAllowance({ services }, { ip = '127.0.0.1', ...mails }) {
  const source = mailAllowanceOfSource(services, { ip });
  return transact(services, [], (tx) => takeMailAllowance(tx, { ...mails, source }));
}
