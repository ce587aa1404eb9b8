export type CheckoutViewProps = {
  url: string;
  /** Called before each navigation. Returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  onLoad: () => void;
  onError: () => void;
};
