import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import type { KitchenSelection } from '../../../scene/interaction/types';
import { DockedSheet } from '../DockedSheet';
import type { DockedSheetProps } from '../sheetTypes';
import type { WorkspaceProps } from '../workspace';
import { CheckRow } from './CheckRow';

export function ChecksSheet({ workspace, ...sheetProps }: WorkspaceProps & DockedSheetProps) {
  const { editor, selection, warnings, openSheet } = workspace;

  const showTarget = (target: KitchenSelection) => {
    selection.revealTarget(target);
    openSheet({ kind: 'checks', highlight: target });
  };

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
              onShow={showTarget}
            />
          ))}
        </ListGroup>
      )}
    </DockedSheet>
  );
}
