import { getSectionTitle } from '@patiowright/core';
import { Fragment } from 'react';
import { Divider } from '../../../components/Divider';
import type { Option } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { DockedSheet } from '../DockedSheet';
import type { DockedSheetProps, SectionTab } from '../sheetTypes';
import { BacksplashControls } from './BacksplashControls';
import { FinishControls } from './FinishControls';
import { OverhangControls } from './OverhangControls';
import { PlungeControls } from './PlungeControls';
import { RaisedBarControls } from './RaisedBarControls';
import { SizeControls } from './SizeControls';
import type { SectionControlsProps } from './types';

type SectionSheetProps = SectionControlsProps &
  DockedSheetProps & { tab: SectionTab; onTabChange: (tab: SectionTab) => void };

const TABS: Option<SectionTab>[] = [
  { value: 'size', label: 'Size and shape' },
  { value: 'finishes', label: 'Finishes' },
];

export function SectionSheet({ editor, section, tab, onTabChange, ...sheetProps }: SectionSheetProps) {
  return (
    <DockedSheet
      {...sheetProps}
      title={tab === 'size' ? getSectionTitle(editor.spec, section) : 'Whole kitchen'}
      gap="small"
      toolbar={<SegmentedControl label="Settings" options={TABS} value={tab} onChange={onTabChange} />}
    >
      {tab === 'size' ? (
        <Fragment key={section.id}>
          <SizeControls editor={editor} section={section} />
          <Divider />
          <RaisedBarControls editor={editor} section={section} />
          <OverhangControls editor={editor} section={section} />
          <BacksplashControls editor={editor} section={section} />
          <PlungeControls editor={editor} section={section} />
        </Fragment>
      ) : (
        <FinishControls editor={editor} />
      )}
    </DockedSheet>
  );
}
