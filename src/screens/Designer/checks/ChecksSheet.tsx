import { listAdditiveFixes, listMissingItemCommands } from '@patiowright/core';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { ListGroup } from '../../../components/ListGroup';
import { useCatalog } from '../../../hooks/useCatalog';
import { DockedSheet } from '../DockedSheet';
import type { DockedSheetProps } from '../sheetTypes';
import type { WorkspaceProps } from '../useWorkspace';
import { CheckRow } from './CheckRow';
import { useDesignWarnings } from './useDesignWarnings';

export function ChecksSheet({ workspace, ...sheetProps }: WorkspaceProps & DockedSheetProps) {
  const { editor, selection } = workspace;
  const warnings = useDesignWarnings(editor.spec);
  const catalog = useCatalog();
  const canAddAll = !editor.isReadOnly && listAdditiveFixes(warnings).length > 1;
  const addMissingItems = () => editor.applyEdit(listMissingItemCommands(editor.spec, catalog));

  return (
    <DockedSheet
      {...sheetProps}
      title="Design checks"
      subtitle="What an installer would look for"
      footer={canAddAll && <Button label="Add everything that’s missing" onPress={addMissingItems} />}
    >
      <FadeOnChange contentKey={String(warnings.length)}>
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
      </FadeOnChange>
    </DockedSheet>
  );
}
