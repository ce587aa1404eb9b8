import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from './ListGroup';
import type { Option, SingleSelectProps } from './option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

const MAX_HEIGHT_RATIO = 0.72;

type OptionSheetProps<Value> = Omit<SingleSelectProps<Value>, 'label' | 'options'> & {
  options: readonly (Option<Value> & { leading?: ReactNode })[];
  isOpen: boolean;
  title: string;
  footer?: ReactNode;
  onClose: () => void;
};

/** A picker. Choosing an option calls `onClose` first, then `onChange`. */
export function OptionSheet<Value>({
  options,
  value: selectedValue,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const selectValue = (value: Value) => {
    sheetProps.onClose();
    onChange(value);
  };

  return (
    <Sheet {...sheetProps} maxHeightRatio={MAX_HEIGHT_RATIO}>
      <View role="radiogroup">
        <ListGroup>
          {options.map(({ value, ...option }) => (
            <OptionRow
              key={String(value)}
              {...option}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
