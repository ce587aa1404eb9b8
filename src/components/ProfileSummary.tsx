import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { Action } from './action';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MAX_NAME_LINE_COUNT = 3;

type ProfileSummaryProps = { name: string; detail: string; editAction?: Action };

/** The card that introduces a person or a team. */
export function ProfileSummary({ name, detail, editAction }: ProfileSummaryProps) {
  const isNarrow = useIsNarrowWindow();
  const editIcon = editAction && <Icon name="pencil-outline" size="small" color="textSecondary" />;
  return (
    <Card isPadded aria-label={editAction && `${editAction.label}, ${name}, ${detail}`} onPress={editAction?.onPress}>
      <Row gap="medium">
        <Avatar name={name} size={isNarrow ? 'medium' : 'large'} />
        <Column gap="xxsmall" isFlexible>
          <Row>
            <Text variant="heading" numberOfLines={MAX_NAME_LINE_COUNT} isFlexible>
              {name}
            </Text>
            {isNarrow && editIcon}
          </Row>
          <Text
            variant={isNarrow ? 'caption' : 'label'}
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {detail}
          </Text>
        </Column>
        {!isNarrow && editIcon}
      </Row>
    </Card>
  );
}
