import type { Render } from '@patiowright/core';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';

const THUMBNAIL_SIZE = 84;

type UnfinishedRenderCardProps = {
  render: Render;
  statusIcon: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
};

export function UnfinishedRenderCard({ render, statusIcon, title, message, children }: UnfinishedRenderCardProps) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <Row gap="medium">
        <Image
          aria-hidden
          source={{ uri: render.compositeUrl }}
          resizeMethod="resize"
          style={[styles.thumbnail, { backgroundColor: colors.scene }]}
        />
        <Column gap="xsmall" isFlexible>
          <Row>
            {statusIcon}
            <Text weight="semibold" isFlexible>
              {title}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.medium },
  thumbnail: { width: THUMBNAIL_SIZE, maxWidth: '26%', height: THUMBNAIL_SIZE, borderRadius: RADII.small },
});
