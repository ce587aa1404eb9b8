import '../../support/nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeCheckoutView } from '../../../src/services/native/NativeCheckoutView';

test('lets the screen cancel a navigation', () => {
  const shouldLoadUrl = (url: string) => url !== 'https://api.example.com/return';
  render(
    <NativeCheckoutView
      url="https://checkout.example.com"
      shouldLoadUrl={shouldLoadUrl}
      onLoad={jest.fn()}
      onError={jest.fn()}
    />,
  );

  const { onShouldStartLoadWithRequest } = screen.UNSAFE_root.findByType(WebView).props;

  expect(onShouldStartLoadWithRequest({ url: 'https://bank.example.com' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://api.example.com/return' })).toBe(false);
});
