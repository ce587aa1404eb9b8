import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { EmailAddress } from '../../src/web/EmailAddress';

test('an address can wrap before each dot and the @', () => {
  const html = renderToStaticMarkup(createElement(EmailAddress, { email: 'sales.team@example.com' }));

  expect(html).toBe('sales<wbr/>.team<wbr/>@example<wbr/>.com');
});
