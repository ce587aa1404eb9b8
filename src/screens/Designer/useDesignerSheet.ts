import type { DesignSpec } from '@patiowright/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import type { DesignerSheet } from './sheetTypes';

export type SheetControls = {
  sheet: DesignerSheet | null;
  proposedSpec: DesignSpec | undefined;
  openSheet: (sheet: DesignerSheet) => void;
  closeSheet: () => void;
};

const READ_ONLY_SHEETS: DesignerSheet['kind'][] = ['checks', 'viewMenu'];

/** One sheet is open at a time. Another screen opens one through the route's `sheet` param. */
export function useDesignerSheet(isReadOnly: boolean): SheetControls {
  const navigation = useNavigation<ScreenProps<'Designer'>['navigation']>();
  const requestedKind = useRoute<ScreenProps<'Designer'>['route']>().params.sheet;
  const [sheet, setSheet] = useState<DesignerSheet | null>(null);

  useEffect(() => {
    if (requestedKind) {
      setSheet({ kind: requestedKind });
      navigation.setParams({ sheet: undefined });
    }
  }, [requestedKind, navigation]);

  if (sheet && isReadOnly && !READ_ONLY_SHEETS.includes(sheet.kind)) {
    setSheet(null);
  }
  const proposedSpec = sheet?.kind === 'ask' ? sheet.proposedSpec : undefined;
  return { sheet, proposedSpec, openSheet: setSheet, closeSheet: () => setSheet(null) };
}
