import type { PropsWithChildren, ReactNode } from 'react';
import { PAGE_PATHS } from './paths';

const LOGO_PATH = '/static/logo.svg';
const LOGO_SIZE_PX = 32;

type PageLayoutProps = PropsWithChildren<{
  title: string;
  width?: 'narrow' | 'article' | 'wide';
  /** Shown in the header, beside the wordmark. */
  navigation?: ReactNode;
  /** The name of a further stylesheet in server/static. */
  stylesheet?: string;
}>;

export function PageLayout({ title, width = 'narrow', navigation, stylesheet, children }: PageLayoutProps) {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Patiowright`}</title>
        <link rel="icon" href={LOGO_PATH} />
        <link rel="stylesheet" href="/static/pages.css" />
        {stylesheet && <link rel="stylesheet" href={`/static/${stylesheet}`} />}
      </head>
      <body className={`page page-${width}`}>
        <header className="page-header">
          <span className="wordmark">
            <img src={LOGO_PATH} alt="" width={LOGO_SIZE_PX} height={LOGO_SIZE_PX} />
            Patiowright
          </span>
          {navigation}
        </header>
        <main className="stack">{children}</main>
        <footer className="page-footer">
          <a href={PAGE_PATHS.terms}>Terms</a>
          <a href={PAGE_PATHS.privacyPolicy}>Privacy Policy</a>
          <a href={PAGE_PATHS.accountDeletion}>Delete account</a>
        </footer>
      </body>
    </html>
  );
}
