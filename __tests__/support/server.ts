import { signUpUser, type SignUpOptions } from '../../dev/apiClient';

export const SERVER_URL = String(process.env.TEST_SERVER_URL);

export function createUser(options?: SignUpOptions) {
  return signUpUser(SERVER_URL, options);
}
