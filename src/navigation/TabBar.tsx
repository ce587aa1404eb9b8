import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BarButton } from '../components/BarButton';
import { BottomBar } from '../components/BottomBar';
import type { IconName } from '../components/Icon';
import type { TabParamList } from './routes';

type TabAppearance = { label: string; icon: IconName };

const TAB_APPEARANCES: Record<string, TabAppearance> = {
  Home: { label: 'Designs', icon: 'cube-outline' },
  Clients: { label: 'Clients', icon: 'account-multiple-outline' },
  Orders: { label: 'Orders', icon: 'truck-outline' },
  Account: { label: 'Account', icon: 'account-circle-outline' },
} satisfies Record<keyof TabParamList, TabAppearance>;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <BottomBar variant="tabs">
      {state.routes.map((route, index) => (
        <BarButton
          key={route.key}
          {...TAB_APPEARANCES[route.name]}
          role="tab"
          isActive={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </BottomBar>
  );
}
