import { getSectionTitle, type Section } from '@patiowright/core';
import { memo } from 'react';
import type { Option } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { DockedSheet } from '../DockedSheet';
import { LoadedDesignGuard } from '../LoadedDesignGuard';
import type { DockedSheetProps, SectionTab } from '../sheetTypes';
import { useEditActions, type DesignEditor, type EditActions } from '../useDesignEditor';
import { FinishControls } from './FinishControls';
import { SectionControls } from './SectionControls';

type TabbedSheetProps = DockedSheetProps & { tab: SectionTab; onTabChange: (tab: SectionTab) => void };
type SectionSheetProps = TabbedSheetProps & { editor: DesignEditor; section: Section };
type SheetFrameProps = TabbedSheetProps & { title: string; editor: EditActions; sectionId: string };

const TABS: Option<SectionTab>[] = [
  { value: 'size', label: 'Size and shape' },
  { value: 'finishes', label: 'Finishes' },
];

export function SectionSheet({ editor, section, onTabChange, onClose, ...sheetProps }: SectionSheetProps) {
  return (
    <SheetFrame
      {...sheetProps}
      title={sheetProps.tab === 'size' ? getSectionTitle(editor.spec, section) : 'Whole kitchen'}
      editor={useEditActions(editor)}
      sectionId={section.id}
      onTabChange={useStableCallback(onTabChange)}
      onClose={useStableCallback(onClose)}
    />
  );
}

/** The controls read the design from the store, so an edit renders neither the sheet nor a second commit for its portal. */
const SheetFrame = memo(PlainSheetFrame);

function PlainSheetFrame({ editor, sectionId, tab, onTabChange, ...sheetProps }: SheetFrameProps) {
  return (
    <DockedSheet
      {...sheetProps}
      gap="small"
      toolbar={<SegmentedControl label="Settings" options={TABS} value={tab} onChange={onTabChange} />}
    >
      <LoadedDesignGuard designId={editor.designId}>
        {tab === 'size' ? (
          <SectionControls key={sectionId} editor={editor} sectionId={sectionId} />
        ) : (
          <FinishControls editor={editor} />
        )}
      </LoadedDesignGuard>
    </DockedSheet>
  );
}
