import { readServerAddress } from '../../api/serverAddress';
import { isEmail } from '../../models/site';

const MIN_PASSWORD_LENGTH = 8;

/** For each field of the form, the key of the sentence on what is wrong with it, or false. */
export const signInProblems = (form, isNew) => {
  const { problem } = readServerAddress(form.address);
  const isWeak = isNew && form.password.length < MIN_PASSWORD_LENGTH;
  return {
    name: isNew && !form.name.trim() && 'account.nameMissing',
    email: !isEmail(form.email.trim()) && 'account.emailInvalid',
    password: isWeak ? 'sync.failures.weak-password' : !form.password && 'account.passwordMissing',
    address: Boolean(problem) && `sync.failures.${problem}`,
  };
};
