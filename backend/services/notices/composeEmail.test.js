import { expect, test } from 'vitest';
import { composeEmail } from './composeEmail.js';

const MARKUP = `Café & Söhne <A/B> "x"`;

test('markup stays text in every part of an email', () => {
  const link = { label: MARKUP, url: `https://example.com/?q=${MARKUP}` };
  const { html, text } = composeEmail({
    subject: MARKUP,
    paragraphs: [MARKUP],
    items: [MARKUP],
    code: MARKUP,
    action: link,
    footnote: MARKUP,
    footLink: link,
  });

  expect(html).not.toMatch(/<A\/B>|"x"/);
  expect(html.split('Café &amp; Söhne &lt;A/B&gt; &quot;x&quot;')).toHaveLength(11);
  expect(text.split(MARKUP)).toHaveLength(10);
});

test('a line break cannot add a header', () => {
  expect(composeEmail({ subject: 'Rosa\r\nBcc: all@example.com' }).subject).toBe('Rosa Bcc: all@example.com');
});
