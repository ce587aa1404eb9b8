export const PAGE_PATHS = {
  terms: '/legal/terms',
  privacyPolicy: '/legal/privacy',
  accountDeletion: '/account/delete',
} as const;
