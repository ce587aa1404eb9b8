import { getSectionLabel, SECTION_COUNT_LIMITS, type DesignSpec, type Layout } from '@patiowright/core';
import { LayoutPicker } from '../../../components/design/LayoutPicker';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { WorkspaceProps } from '../useWorkspace';

export function LayoutSheet({ workspace: { editor, closeSheet } }: WorkspaceProps) {
  const changeLayout = (layout: Layout) => {
    closeSheet();
    editor.applyEdit([{ type: 'setLayout', layout }], { undoMessage: describeRemovedSections(editor.spec, layout) });
  };

  return (
    <Sheet isOpen title="Layout" onClose={closeSheet}>
      <LayoutPicker value={editor.spec.layout} onChange={changeLayout} />
      <Text variant="caption" color="textSecondary">
        A layout with fewer sections removes those on the right, with everything on them.
      </Text>
    </Sheet>
  );
}

/** Undefined when `layout` keeps every section. */
function describeRemovedSections(spec: DesignSpec, layout: Layout): string | undefined {
  const labels = spec.sections
    .slice(SECTION_COUNT_LIMITS[layout].max)
    .map(section => getSectionLabel(spec, section).toLowerCase());
  if (labels.length === 0) {
    return undefined;
  }
  return `Removed the ${labels.join(' and ')} ${labels.length === 1 ? 'section' : 'sections'}`;
}
