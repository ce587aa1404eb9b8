export type LinkSource = {
  /** Reports each URL with which the app is opened, starting with the one that launched it. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
};
