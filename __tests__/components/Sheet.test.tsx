import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

function SheetOwner({ children = <Text>Width</Text>, ...overrides }: Partial<ComponentProps<typeof Sheet>>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Left section" onClose={() => setIsOpen(false)} {...overrides}>
        {children}
      </Sheet>
    </>
  );
}

test('shows its title and content once opened', async () => {
  renderComponent(<SheetOwner />);

  await pressButton('Open');

  expect(screen.getByRole('heading', { name: 'Left section' })).toBeOnTheScreen();
  expect(screen.getByText('Width')).toBeOnTheScreen();
});

test('unmounts its content when closed', async () => {
  renderComponent(<SheetOwner />);
  await pressButton('Open');

  await pressButton('Close');

  expect(screen.queryByText('Width', { includeHiddenElements: true })).toBeNull();
});

test('hides the screen behind its backdrop from screen readers', async () => {
  renderComponent(<SheetOwner />);

  await pressButton('Open');

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('leaves the screen usable when it has no backdrop', async () => {
  renderComponent(<SheetOwner hasBackdrop={false} />);

  await pressButton('Open');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('reports its height when it opens and 0 when it closes', async () => {
  const onHeightChange = jest.fn();
  renderComponent(<SheetOwner heightRatio={0.5} onHeightChange={onHeightChange} />);

  await pressButton('Open');
  await pressButton('Close');

  expect(onHeightChange.mock.calls).toEqual([[Dimensions.get('window').height / 2], [0]]);
});

test('stays shorter than a container that shrinks', async () => {
  const containerHeight = 300;
  const onHeightChange = jest.fn();
  renderComponent(<SheetOwner heightRatio={0.9} onHeightChange={onHeightChange} />);
  await pressButton('Open');

  fireEvent(screen.getByLabelText('Left section'), 'layout', { nativeEvent: { layout: { height: containerHeight } } });

  expect(onHeightChange.mock.lastCall[0]).toBeLessThan(containerHeight);
});

describe('on Android', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('the back button closes only the top sheet', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    renderComponent(<SheetOwner footer={<SheetOwner title="Countertop" />} />);
    await pressButton('Open');
    await pressButton('Open');

    const newestListener = addBackListener.mock.lastCall?.[1];
    act(() => newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('heading')).toHaveTextContent('Left section');
  });
});

describe('in a navigator', () => {
  const Stack = createStackNavigator();

  function UpgradeButton() {
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    return <Button label="Upgrade" onPress={() => navigation.navigate('Upgrade')} />;
  }

  function renderNavigator(): void {
    renderComponent(
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Designer">{() => <SheetOwner footer={<UpgradeButton />} />}</Stack.Screen>
        <Stack.Screen name="Upgrade">
          {({ navigation }) => <Button label="Back" onPress={navigation.goBack} />}
        </Stack.Screen>
      </Stack.Navigator>,
    );
  }

  test('hides while another screen covers its owner', async () => {
    renderNavigator();
    await pressButton('Open');

    await pressButton('Upgrade');

    expect(screen.queryByText('Width')).toBeNull();
  });

  test('returns with its owner', async () => {
    renderNavigator();
    await pressButton('Open');
    await pressButton('Upgrade');

    await pressButton('Back');

    expect(screen.getByText('Width')).toBeOnTheScreen();
  });
});
