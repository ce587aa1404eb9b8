import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`);
  }
  return {
    executablePath,
    // SwiftShader provides WebGL on a machine without a GPU. Chromium's software compositor is far faster for the rest.
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing', '--disable-quic'],
  };
}
