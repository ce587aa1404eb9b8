import { WebView } from 'react-native-webview';
import type { CheckoutViewProps } from '../checkoutView';

/** Navigation is not limited to the provider's host, because card authentication opens the bank's own pages. */
export function NativeCheckoutView({ url, shouldLoadUrl, onLoad, onError }: CheckoutViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onLoad={onLoad}
      onError={onError}
      // The system can end the page's process while the buyer is in a banking app, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
