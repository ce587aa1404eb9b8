import type { LinkSource } from '../../src/services/links';

export type FakeLinkSource = LinkSource & {
  /** Opens the running app with `url`, or else the next launch. */
  openLink: (url: string) => void;
};

export function createFakeLinkSource(): FakeLinkSource {
  let activeListener: ((url: string) => void) | undefined;
  let launchUrl: string | undefined;
  return {
    openLink(url) {
      launchUrl = activeListener ? undefined : url;
      activeListener?.(url);
    },
    subscribeToLinks(listener) {
      activeListener = listener;
      if (launchUrl) {
        listener(launchUrl);
        launchUrl = undefined;
      }
      return () => (activeListener = undefined);
    },
  };
}
