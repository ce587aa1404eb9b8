import {
  applyMarkup,
  formatWholeDollars,
  getUnitPriceCents,
  isPricedPerFoot,
  listActiveParts,
  type Finishes,
  type Part,
  type PartCategory,
} from '@patiowright/core';
import { Column } from '../../../components/Stack';
import { getFinishImage } from '../../../constants/images';
import { useCatalog } from '../../../hooks/useCatalog';
import type { EditActions } from '../useDesignEditor';
import { useDesignField } from '../useDesignField';
import { FinishPicker, type FinishOption } from './FinishPicker';

type FinishControlsProps = { editor: EditActions };

export function FinishControls({ editor }: FinishControlsProps) {
  const catalog = useCatalog();
  const { finishes } = useDesignField(editor.designId, 'spec');
  const markupPct = useDesignField(editor.designId, 'markupPct');
  const listPartOptions = (category: PartCategory) =>
    listActiveParts(catalog, category).map(part => toFinishOption(part, markupPct));
  const pickers: { field: keyof Finishes; title: string; options: FinishOption[] }[] = [
    { field: 'countertopId', title: 'Countertop', options: listPartOptions('countertop') },
    { field: 'sidingId', title: 'Siding', options: listPartOptions('siding') },
    {
      field: 'colorId',
      title: 'Siding color',
      options: catalog.colors.map(({ id, name, hex }) => ({ id, name, color: hex })),
    },
    { field: 'trimId', title: 'Corner trim', options: listPartOptions('trim') },
  ];

  return (
    <Column gap="large">
      {pickers.map(({ field, ...pickerProps }) => (
        <FinishPicker
          key={field}
          {...pickerProps}
          selectedId={finishes[field]}
          onSelect={id => editor.applyEdit([{ type: 'setFinishes', [field]: id }])}
        />
      ))}
    </Column>
  );
}

function toFinishOption(part: Part, markupPct: number): FinishOption {
  const price = formatWholeDollars(applyMarkup(getUnitPriceCents(part), markupPct));
  const unit = isPricedPerFoot(part) ? 'per ft' : 'each';
  return { id: part.sku, name: part.name, priceLabel: `${price} ${unit}`, image: getFinishImage(part.sku) };
}
