import { renderEmail } from '../src/email/renderEmail';
import type { EmailContent } from '../src/email/types';

function buildContent(overrides: Partial<EmailContent> = {}): EmailContent {
  return { subject: 'Subject', heading: 'Heading', paragraphs: ['Paragraph'], footer: 'Footer', ...overrides };
}

test('markup in a name is plain text in the HTML part', () => {
  const { html } = renderEmail('recipient@example.com', buildContent({ paragraphs: ['<b>Deck & bar</b>'] }));

  expect(html).toContain('&lt;b&gt;Deck &amp; bar&lt;/b&gt;');
});

test('the text part has all of the content', () => {
  const content = buildContent({ code: '123456', action: { label: 'Open', url: 'https://example.com/order' } });

  const { text } = renderEmail('recipient@example.com', content);

  expect(text.split('\n\n')).toEqual(['Heading', 'Paragraph', '123456', 'Open: https://example.com/order', 'Footer']);
});

test('the text part labels each amount and detail', () => {
  const content = buildContent({
    amounts: [{ label: 'Deposit', text: '$2,540.00' }],
    details: [{ label: 'Ship to', text: '18 Cedar Court' }],
  });

  const { text } = renderEmail('recipient@example.com', content);

  expect(text).toContain('Deposit: $2,540.00\n\nShip to:\n18 Cedar Court');
});

test('the phone number of the contact is a link that does not wrap', () => {
  const contact = { name: 'Patiowright', phone: '(800) 555-0126', email: 'orders@example.com' };

  const { html } = renderEmail('recipient@example.com', buildContent({ contact }));

  expect(html).toMatch(/<a href="tel:8005550126" style="[^"]*white-space:nowrap/);
});
