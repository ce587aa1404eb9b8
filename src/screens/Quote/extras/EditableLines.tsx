import { useCallback, useState } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { QuoteLines } from '../../../components/quote/QuoteLines';
import { useClientView } from '../../../components/quote/useClientView';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { WorkingQuoteProps } from '../useWorkingQuote';
import { CustomLineSheet } from './CustomLineSheet';
import { ExtrasSheet } from './ExtrasSheet';
import type { LineKind } from './useCustomLineForm';

/** A new or a pressed custom line opens its form. Anything else, such as a pressed add-on, opens the list of extras. */
type SheetRequest = { newLineKind?: LineKind; pressedLineId?: string };

/** The quote's lines with the sheets that edit them. Those show prices before markup, so Client view has none. */
export function EditableLines({ quote }: WorkingQuoteProps) {
  const { isClientView } = useClientView();
  const isNarrow = useIsNarrowWindow();
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const editExtra = useCallback((pressedLineId: string) => setSheet({ pressedLineId }), []);
  const closeSheet = () => setSheet(null);

  const editedLine = quote.price.lines.find(line => line.custom && line.id === sheet?.pressedLineId);
  const editedLineKind = editedLine && (editedLine.unitCents < 0 ? 'discount' : 'charge');
  const lineKind = editedLineKind ?? sheet?.newLineKind;

  return (
    <>
      <QuoteLines lines={quote.price.lines} onEditExtra={isClientView ? undefined : editExtra}>
        {!isClientView && (
          <ListRow
            aria-label="Add a line or add-on"
            title="Add a line or add-on"
            subtitle="Delivery, installation and more"
            leading={!isNarrow && <IconTile icon="plus" tone="primary" />}
            color="primary"
            trailingIcon={isNarrow ? 'plus' : null}
            onPress={() => setSheet({})}
          />
        )}
      </QuoteLines>
      {lineKind && <CustomLineSheet quote={quote} kind={lineKind} line={editedLine} onClose={closeSheet} />}
      {sheet && !lineKind && (
        <ExtrasSheet quote={quote} onNewLine={newLineKind => setSheet({ newLineKind })} onClose={closeSheet} />
      )}
    </>
  );
}
