import { Fragment } from 'react';

const BREAK_POSITION_PATTERN = /(?=[.@])/;

/** Lets a long address wrap before a dot or the @. Unlike a zero-width space, `wbr` is not copied with the text. */
export function EmailAddress({ email }: { email: string }) {
  return email.split(BREAK_POSITION_PATTERN).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {segment}
    </Fragment>
  ));
}

export function EmailAddressLine({ email }: { email: string }) {
  return (
    <strong className="email-address">
      <EmailAddress email={email} />
    </strong>
  );
}

export function EmailLink({ email }: { email: string }) {
  return (
    <a href={`mailto:${email}`}>
      <EmailAddress email={email} />
    </a>
  );
}
