import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { SyncStatus } from './syncStatus';

type SyncStatusRowProps = { title: string; status: SyncStatus };

export function SyncStatusRow({ title, status: { icon, tone, message } }: SyncStatusRowProps) {
  return (
    <>
      <Divider />
      <ListRow title={title} subtitle={message} leading={<IconTile icon={icon} tone={tone} />} />
    </>
  );
}
