import { findSection } from '@patiowright/core';
import { Divider } from '../../../components/Divider';
import type { EditActions } from '../useDesignEditor';
import { useDesignField } from '../useDesignField';
import { BacksplashControls } from './BacksplashControls';
import { OverhangControls } from './OverhangControls';
import { PlungeControls } from './PlungeControls';
import { RaisedBarControls } from './RaisedBarControls';
import { SizeControls } from './SizeControls';

export function SectionControls({ editor, sectionId }: { editor: EditActions; sectionId: string }) {
  const section = findSection(useDesignField(editor.designId, 'spec'), sectionId);
  // A sheet's portal receives its props one commit after the store changes, so `sectionId` can name a removed section.
  if (!section) {
    return null;
  }
  return (
    <>
      <SizeControls editor={editor} section={section} />
      <Divider />
      <RaisedBarControls editor={editor} section={section} />
      <OverhangControls editor={editor} section={section} />
      <BacksplashControls editor={editor} section={section} />
      <PlungeControls editor={editor} sectionId={sectionId} />
    </>
  );
}
