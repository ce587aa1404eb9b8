import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { DockedSheet } from '../DockedSheet';
import type { DockedSheetProps } from '../sheetTypes';
import type { WorkspaceProps } from '../useWorkspace';
import { CheckRow } from './CheckRow';

export function ChecksSheet({ workspace, ...sheetProps }: WorkspaceProps & DockedSheetProps) {
  const { editor, selection, warnings } = workspace;

  return (
    <DockedSheet {...sheetProps} title="Design checks" subtitle="What an installer would look for">
      {warnings.length === 0 ? (
        <EmptyState
          isInline
          icon="check"
          tone="success"
          title="Everything checks out"
          message="Power, gas, ventilation and clearances all look right."
        />
      ) : (
        <ListGroup>
          {warnings.map(warning => (
            <CheckRow
              key={[warning.sectionId, warning.itemId, warning.message].join()}
              editor={editor}
              warning={warning}
              onShow={selection.revealTarget}
            />
          ))}
        </ListGroup>
      )}
    </DockedSheet>
  );
}
