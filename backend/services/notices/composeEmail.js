import escape from 'escape-html';

const COLORS = {
  page: '#F4F6FA',
  card: '#FFFFFF',
  inset: '#EEF2F8',
  text: '#1A2744',
  soft: '#5F6C80',
  bar: '#1E4678',
  action: '#FF9A1F',
};
const FONT = `font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere`;
const INSET = `padding:12px 16px;border-radius:12px;background:${COLORS.inset}`;
const BUTTON = `display:inline-block;padding:14px 28px;border-radius:14px;background:${COLORS.action};color:${COLORS.text};font-weight:700;text-decoration:none`;

const anchor = ({ label, url }, style) => `<a href="${escape(url)}" style="${style}">${escape(label)}</a>`;
const block = (markup, style = '') => `<p style="margin:0 0 14px;${style}">${markup}</p>`;
const words = (text, style) => block(escape(text).replaceAll('\n', '<br>'), style);
const joined = (parts, separator) => parts.filter(Boolean).join(separator);

// Mail programs only agree on tables and inline styles.
function toHtml({ subject, heading, paragraphs, items, code, action, footnote, footLink }) {
  const body = [
    ...paragraphs.map((text) => words(text)),
    ...items.map((text) => words(text, `${INSET};font-size:14px`)),
    code && words(code, `${INSET};font-size:26px;font-weight:800;letter-spacing:3px;text-align:center`),
    action && block(anchor(action, BUTTON), 'padding-top:6px'),
  ];
  const foot = [footnote && escape(footnote), footLink && anchor(footLink, `color:${COLORS.bar}`)];

  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="margin:0;padding:16px;background:${COLORS.page}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;${FONT}">
<tr><td style="padding:16px 24px;border-radius:16px 16px 0 0;border-bottom:3px solid ${COLORS.action};background:${COLORS.bar};color:${COLORS.card};font-size:18px;font-weight:700">Doorsill</td></tr>
<tr><td style="padding:24px 24px 10px;border-radius:0 0 16px 16px;background:${COLORS.card};color:${COLORS.text};font-size:15px;line-height:1.5">
<h1 style="margin:0 0 10px;font-size:21px;line-height:1.3">${escape(heading)}</h1>
${joined(body, '\n')}
</td></tr>
<tr><td style="padding:14px 24px;color:${COLORS.soft};font-size:13px;line-height:1.4">${joined(foot, ' ')}</td></tr>
</table>
</body>
</html>`;
}

function toText({ heading, paragraphs, items, code, action, footnote, footLink }) {
  const spelledOut = (link) => link && `${link.label}: ${link.url}`;
  const list = items.map((text) => `- ${text}`).join('\n');
  return joined(
    [heading, ...paragraphs, list, code, spelledOut(action), footnote, spelledOut(footLink)],
    '\n\n',
  );
}

/**
 * The one layout of every email, as the `{ subject, text, html }` that `mail.send` takes. All that it is given
 * is plain text. `items` is a list, `code` is shown large, and `action` and `footLink` are `{ label, url }`.
 */
export function composeEmail({ subject, heading = subject, paragraphs = [], items = [], ...rest }) {
  // A line break in a subject would start another header.
  const parts = { ...rest, subject: subject.replace(/[\s\p{Cc}]+/gu, ' '), heading, paragraphs, items };
  return { subject: parts.subject, text: toText(parts), html: toHtml(parts) };
}
