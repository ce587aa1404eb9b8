import { screen } from '@testing-library/react-native';
import { readSignInCode } from '../../dev/apiClient';
import { fillField, pressButton } from './interactions';
import { SERVER_URL } from './server';

/** Submits `email` on the Sign in screen and waits for the code screen. */
export async function requestCode(email: string): Promise<void> {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Sign-in code');
}

export async function enterEmailedCode(email: string): Promise<void> {
  await fillField('Sign-in code', await readSignInCode(SERVER_URL, email));
}
