import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { Column, Row } from './Stack';
import { Text } from './Text';

type ProfileSummaryProps = { name: string; detail: string; trailing?: ReactNode };

/** The avatar and name that introduce a person or a team. */
export function ProfileSummary({ name, detail, trailing }: ProfileSummaryProps) {
  return (
    <Row gap="large">
      <Avatar name={name} size="large" />
      <Column gap="xxsmall" isFlexible>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {detail}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
