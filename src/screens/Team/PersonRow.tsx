import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/colors';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

type PersonRowProps = { name: string; title?: string; detail: string; tone: Tone; onOpenMenu?: () => void };

export function PersonRow({ name, title = name, detail, tone, onOpenMenu }: PersonRowProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      aria-label={onOpenMenu && `Options for ${name}`}
      accessibilityHint={onOpenMenu && detail}
      title={title}
      maxTitleLineCount={1}
      subtitle={detail}
      maxSubtitleLineCount={1}
      leading={!isNarrow && <Avatar name={name} tone={tone} />}
      trailingIcon={onOpenMenu && 'dots-horizontal'}
      onPress={onOpenMenu}
    />
  );
}
