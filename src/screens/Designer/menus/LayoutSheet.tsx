import {
  getSectionLabel,
  LAYOUT_LABELS,
  LAYOUTS,
  SECTION_COUNT_LIMITS,
  type DesignSpec,
  type Layout,
} from '@patiowright/core';
import { OptionSheet } from '../../../components/OptionSheet';
import type { WorkspaceProps } from '../useWorkspace';

export function LayoutSheet({ workspace: { editor, closeSheet } }: WorkspaceProps) {
  const options = LAYOUTS.map(layout => {
    const removedSections = describeRemovedSections(editor.spec, layout);
    return {
      value: layout,
      label: LAYOUT_LABELS[layout],
      description: removedSections && `Removes ${removedSections}`,
    };
  });

  const changeLayout = (layout: Layout) => {
    const removedSections = describeRemovedSections(editor.spec, layout);
    editor.applyEdit([{ type: 'setLayout', layout }], { undoMessage: removedSections && `Removed ${removedSections}` });
  };

  return (
    <OptionSheet
      isOpen
      title="Layout"
      options={options}
      value={editor.spec.layout}
      onChange={changeLayout}
      onClose={closeSheet}
    />
  );
}

/** Such as "the middle and right sections". Undefined when `layout` keeps every section. */
function describeRemovedSections(spec: DesignSpec, layout: Layout): string | undefined {
  const labels = spec.sections
    .slice(SECTION_COUNT_LIMITS[layout].max)
    .map(section => getSectionLabel(spec, section).toLowerCase());
  if (labels.length === 0) {
    return undefined;
  }
  return `the ${labels.join(' and ')} ${labels.length === 1 ? 'section' : 'sections'}`;
}
