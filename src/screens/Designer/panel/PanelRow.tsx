import type { ReactNode } from 'react';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

type PanelRowProps = { title: string; subtitle: string; children?: ReactNode };

export function PanelRow({ title, subtitle, children }: PanelRowProps) {
  return (
    <Row gap="xxsmall">
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
