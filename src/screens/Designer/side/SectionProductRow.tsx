import Animated from 'react-native-reanimated';
import { ListRow } from '../../../components/ListRow';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTransitionStyle } from '../../../hooks/useTransitionStyle';
import { formatItemPrice } from '../formatItemPrice';
import type { ItemPart } from '../parts';
import { ProductThumbnail } from '../ProductThumbnail';

type SectionProductRowProps = { part: ItemPart; markupPct: number; isSelected: boolean; onPress: () => void };

export function SectionProductRow({
  part: { name, geometry },
  markupPct,
  isSelected,
  onPress,
}: SectionProductRowProps) {
  const { colors } = useAppTheme();
  const transition = useTransitionStyle('backgroundColor');
  const { item, product } = geometry;
  const price = formatItemPrice(geometry, markupPct);

  return (
    <Animated.View style={[transition, { backgroundColor: isSelected ? colors.surfaceMuted : colors.surface }]}>
      <ListRow
        role="radio"
        aria-label={`${name}, ${price}`}
        aria-checked={isSelected}
        title={name}
        subtitle={item.sideHint === 'back' ? `${product.brand} · On the back` : product.brand}
        value={price}
        leading={<ProductThumbnail product={product} />}
        trailingIcon={null}
        onPress={onPress}
      />
    </Animated.View>
  );
}
