import type { ComponentType, PropsWithChildren } from 'react';
import type { Ar } from './ar';
import type { Billing } from './billing';
import type { CheckoutViewProps } from './checkoutView';
import type { CrashReporter } from './crashReporter';
import type { FileSharing, ImagePicker } from './files';
import type { Graphics } from './graphics';
import type { Haptics } from './haptics';
import type { LinkSource } from './links';
import type { Network } from './network';
import type { PdfViewProps } from './pdfView';
import type { Permissions } from './permissions';
import type { Notifications, Push } from './push';
import type { Speech } from './speech';
import type { KeyValueStorage, SecretStorage } from './storage';

/** Everything that needs a device. Each entry point builds one and passes it to `App`. */
export type Services = {
  /** Origin of the server, without a trailing slash. */
  apiBaseUrl: string;
  ar: Ar;
  billing: Billing;
  /** Shows the payment provider's web page, filling its parent. */
  CheckoutView: ComponentType<CheckoutViewProps>;
  crashReporter: CrashReporter;
  createUuid: () => string;
  fileSharing: FileSharing;
  graphics: Graphics;
  haptics: Haptics;
  imagePicker: ImagePicker;
  /** The deep links that other apps open. */
  links: LinkSource;
  network: Network;
  notifications: Notifications;
  /** Opens an http, mailto, tel or sms URL in the app that handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Downloads a PDF and shows its pages, filling its parent. */
  PdfView: ComponentType<PdfViewProps>;
  permissions: Permissions;
  push: Push;
  /** Supplies the screen's insets to `useSafeAreaInsets`. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  secretStorage: SecretStorage;
  speech: Speech;
  storage: KeyValueStorage;
};
