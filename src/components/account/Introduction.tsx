import type { ReactNode } from 'react';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Column } from '../Stack';
import { Text } from '../Text';

export type IntroductionProps = { title: string; message: ReactNode };

/** The heading of a sign-in or onboarding step, as large as the window allows. */
export function Introduction({ title, message }: IntroductionProps) {
  const isShortWindow = useIsShortWindow();
  const largeTitleVariant = useIsNarrowWindow() ? 'headline' : 'display';
  return (
    <Column gap="small">
      <Text role="heading" variant={isShortWindow ? 'title' : largeTitleVariant}>
        {title}
      </Text>
      <Text variant={isShortWindow ? 'caption' : 'body'} color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}
