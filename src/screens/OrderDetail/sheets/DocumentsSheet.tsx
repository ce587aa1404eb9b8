import { ActionSheet, type MenuAction } from '../../../components/ActionSheet';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { OrderSheetProps } from './types';

export function DocumentsSheet({ order, ...sheetProps }: OrderSheetProps) {
  const navigation = useAppNavigation();
  const actions: MenuAction[] = [
    {
      label: 'Quote PDF',
      description: 'The proposal as it was ordered',
      icon: 'file-document-outline',
      onPress: () => navigation.navigate('Document', { source: { type: 'orderQuote', orderId: order.id } }),
    },
    {
      label: 'Plans PDF',
      description: 'Drawings and parts, without prices',
      icon: 'ruler-square',
      onPress: () => navigation.navigate('Document', { source: { type: 'orderDrawings', orderId: order.id } }),
    },
  ];
  return <ActionSheet {...sheetProps} title="Quote and plans" actions={actions} />;
}
