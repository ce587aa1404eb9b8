import { getSectionTitle } from '@patiowright/core';
import { RenameDesignSheet } from '../../components/design/RenameDesignSheet';
import { AskSheet } from './ask/AskSheet';
import { CatalogSheet } from './catalog/CatalogSheet';
import { ChecksSheet } from './checks/ChecksSheet';
import { DockedSheet } from './DockedSheet';
import { LoadedDesignGuard } from './LoadedDesignGuard';
import { DesignMenu } from './menus/DesignMenu';
import { FuelSheet } from './menus/FuelSheet';
import { LayoutSheet } from './menus/LayoutSheet';
import { PartMenu } from './menus/PartMenu';
import { ViewMenu } from './menus/ViewMenu';
import { PlungeControls } from './section/PlungeControls';
import { SectionSheet } from './section/SectionSheet';
import { useWorkspace } from './useWorkspace';
import type { ControlsProps } from './useWorkspaceControls';

type DesignerSheetsProps = ControlsProps & { maxHeight: number };

export function DesignerSheets({ controls, maxHeight }: DesignerSheetsProps) {
  const workspace = useWorkspace(controls);
  const { editor, selection, sheet, openSheet, closeSheet } = workspace;
  const dockedProps = { onHeightChange: controls.setSheetHeight, onClose: closeSheet };

  switch (sheet?.kind) {
    case 'section':
      return (
        <SectionSheet
          {...dockedProps}
          editor={editor}
          section={selection.section}
          tab={sheet.tab}
          onTabChange={tab => openSheet({ kind: 'section', tab })}
        />
      );
    case 'plunge':
      return (
        <DockedSheet {...dockedProps} title={getSectionTitle(editor.spec, selection.section)} gap="small">
          <LoadedDesignGuard designId={editor.designId}>
            <PlungeControls editor={editor} sectionId={selection.sectionId} />
          </LoadedDesignGuard>
        </DockedSheet>
      );
    case 'catalog':
      return (
        <CatalogSheet {...dockedProps} workspace={workspace} maxHeight={maxHeight} replacedItem={sheet.replacedItem} />
      );
    case 'ask':
      return <AskSheet {...dockedProps} workspace={workspace} />;
    case 'checks':
      return <ChecksSheet {...dockedProps} workspace={workspace} />;
    case 'designMenu':
      return <DesignMenu workspace={workspace} />;
    case 'viewMenu':
      return <ViewMenu workspace={workspace} />;
    case 'partMenu':
      return <PartMenu workspace={workspace} />;
    case 'layout':
      return <LayoutSheet workspace={workspace} />;
    case 'fuel':
      return <FuelSheet workspace={workspace} />;
    case 'rename':
      return <RenameDesignSheet designId={editor.designId} isOpen onClose={closeSheet} />;
    default:
      return null;
  }
}
