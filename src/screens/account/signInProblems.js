import { readServerAddress } from '../../api/serverAddress';
import { isEmail } from '../../models/site';

const MIN_PASSWORD_LENGTH = 8;
// An operator may add an account such as kofi@coop. In a new one, a missing dot is likelier a slip.
const ACCOUNT_NAME = /^[^\s@]+@[^\s@]+$/;

/** For each field of the form, the key of the sentence on what is wrong with it, or false. */
export const signInProblems = (form, isNew) => {
  const { problem } = readServerAddress(form.address);
  const email = form.email.trim();
  const isWeak = isNew && form.password.length < MIN_PASSWORD_LENGTH;
  return {
    name: isNew && !form.name.trim() && 'account.nameMissing',
    email: !(isNew ? isEmail(email) : ACCOUNT_NAME.test(email)) && 'account.emailInvalid',
    password: isWeak ? 'sync.failures.weak-password' : !form.password && 'account.passwordMissing',
    address: Boolean(problem) && `sync.failures.${problem}`,
  };
};
