import type { SyntheticEvent } from 'react';
import type { CheckoutViewProps } from '../../../src/services/checkoutView';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A frame reports a navigation only afterward, and only for the same origin, which the fake checkout page has. */
export function BrowserCheckoutView({ url, shouldLoadUrl, onLoad }: CheckoutViewProps) {
  function reportNavigation({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    if (shouldLoadUrl(currentTarget.contentDocument?.URL ?? url)) {
      onLoad();
    }
  }
  return <iframe title="Checkout" src={url} style={FRAME_STYLE} onLoad={reportNavigation} />;
}
