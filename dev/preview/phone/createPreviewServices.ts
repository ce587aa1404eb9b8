import type { KeyValueStorage } from '../../../src/services/storage';
import { createFakeAr } from '../../fakes/ar';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { startPushPolling } from '../../fakes/push';
import { BrowserArPicture } from './BrowserArPicture';
import { BrowserCheckoutView } from './BrowserCheckoutView';
import { createBrowserGraphics } from './browserGraphics';
import { BrowserPdfView } from './BrowserPdfView';
import { pickBrowserImage } from './pickBrowserImage';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider';
import { takeYardPhoto } from './sampleYard';

const browserStorage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

/** The fake phone, with what a browser can do for real in place of the plain fakes. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices(location.origin, browserStorage);
  startPushPolling(services.push);
  return {
    ...services,
    ar: createFakeAr(BrowserArPicture),
    CheckoutView: BrowserCheckoutView,
    fileSharing: { shareFile: file => openTab(file.url) },
    graphics: createBrowserGraphics(),
    imagePicker: {
      ...services.imagePicker,
      pickImage: source => (source === 'camera' ? takeYardPhoto() : pickBrowserImage()),
    },
    openUrl: openTab,
    PdfView: BrowserPdfView,
    SafeAreaProvider: PreviewSafeAreaProvider,
  };
}
