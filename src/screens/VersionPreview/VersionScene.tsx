import type { DesignSpec } from '@patiowright/core';
import { useIsFocused } from '@react-navigation/native';
import { useCatalog } from '../../hooks/useCatalog';
import { KitchenView } from '../../scene/view/KitchenView';

export function VersionScene({ spec }: { spec: DesignSpec }) {
  const catalog = useCatalog();
  const isFocused = useIsFocused();
  return <KitchenView spec={spec} catalog={catalog} isPaused={!isFocused} />;
}
