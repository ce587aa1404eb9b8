import express, { type Router } from 'express';
import { createRequire } from 'node:module';
import { STATIC_DIRECTORY } from '../paths';

const { resolve } = createRequire(import.meta.url);

const FONT_MODULES = {
  'Inter-Regular.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold.ttf': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'BricolageGrotesque-Bold.ttf': '@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
};

export function registerStaticRoutes(router: Router): void {
  router.use('/static', express.static(STATIC_DIRECTORY));

  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    router.get(`/static/fonts/${fileName}`, (_request, response) => {
      // Without `dotfiles`, Express refuses a server that is installed below a hidden directory.
      response.sendFile(resolve(moduleName), { maxAge: '30 days', dotfiles: 'allow' });
    });
  }
}
