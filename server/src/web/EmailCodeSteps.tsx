import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@patiowright/core';
import { ButtonLink } from './ButtonLink';
import { EmailAddressLine } from './EmailAddress';
import { Form } from './Form';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { TextField } from './TextField';

type EmailStepProps = { path: string; email?: string; error?: string };
type CodeStepProps = { path: string; email: string; submitButton: SubmitButtonProps; error?: string };

export function getVerificationPath(path: string): string {
  return `${path}/verify`;
}

export function EmailStep({ path, email, error }: EmailStepProps) {
  return (
    <Form action={path} className="card stack">
      <TextField
        name="email"
        label="Email"
        type="email"
        autoComplete="email"
        required
        autoFocus={Boolean(error)}
        defaultValue={email}
        hint={`We’ll email you a ${SIGN_IN_CODE_LENGTH}-digit code to check that it’s you.`}
        error={error}
      />
      <SubmitButton label="Email me a code" />
    </Form>
  );
}

export function CodeStep({ path, email, submitButton, error }: CodeStepProps) {
  return (
    <div className="card stack stack-tight">
      <Form action={getVerificationPath(path)} hiddenFields={{ email }}>
        <p>
          Enter the code we sent to <EmailAddressLine email={email} />
        </p>
        <TextField
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          required
          autoFocus
          hint={`It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
          error={error}
        />
        <SubmitButton {...submitButton} />
      </Form>
      <Form action={path} hiddenFields={{ email }} className="row row-spread">
        <SubmitButton label="Send a new code" variant="text" />
        <ButtonLink href={path} label="Change email" variant="text" />
      </Form>
    </div>
  );
}
