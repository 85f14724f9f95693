import { escapeHtml } from '@keyround/core/values/html';
import type { Language } from '@keyround/core/values/language';
import { MARK_CID, type Mail } from './mailer';

/** What a mail says. Everything in it is plain text. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  /** Stands after the paragraphs, and matters less than the action. */
  link?: { label: string; url: string };
  action?: { label: string; url: string };
  code?: { label: string; value: string };
  footnote?: string;
  /** Sets it in red. */
  emergency?: boolean;
}

const asText = ({ paragraphs, link, action, code, footnote }: Letter) =>
  [
    ...paragraphs,
    link && `${link.label}: ${link.url}`,
    action && `${action.label}:\n${action.url}`,
    code && `${code.label}: ${code.value}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n') + '\n';

const paragraph = (text: string, style = '') =>
  `<p style="margin:0 0 16px;white-space:pre-line;${style}">${escapeHtml(text)}</p>`;

const anchor = ({ label, url }: NonNullable<Letter['link']>) =>
  `<p style="margin:0 0 16px"><a href="${escapeHtml(url)}" style="color:#9A4E00;font-weight:600">${escapeHtml(label)}</a></p>`;

const RED = '#BE123C';

const button = ({ label, url }: NonNullable<Letter['action']>, fill: string) =>
  `<p style="margin:24px 0"><a href="${escapeHtml(url)}" style="display:inline-block;padding:16px 28px;border-radius:16px;` +
  `background:${fill};color:#FFFFFF;font-weight:700;text-decoration:none">${escapeHtml(label)}</a></p>`;

const asHtml = ({
  language,
  subject,
  paragraphs,
  link,
  action,
  code,
  footnote,
  emergency,
}: Letter) => `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#F2F2F7;color:#1C1917;font:16px/1.5 system-ui,Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto">
<p style="margin:0 0 16px;font-size:22px;font-weight:800"><img src="cid:${MARK_CID}" alt="" width="40" height="40"
style="margin-right:10px;vertical-align:middle"><span style="vertical-align:middle">Keyround</span></p>
<div style="padding:28px 24px 12px;border-radius:22px;background:#FFFFFF">
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.25;color:${emergency ? RED : 'inherit'}">${escapeHtml(subject)}</h1>
${paragraphs.map((text) => paragraph(text)).join('\n')}
${link ? anchor(link) : ''}
${action ? button(action, emergency ? RED : '#524646') : ''}
${code ? paragraph(code.label, 'margin:0') + paragraph(code.value, 'font-size:30px;font-weight:800;letter-spacing:6px') : ''}
${footnote ? paragraph(footnote, 'color:#67615D;font-size:13px') : ''}
</div></div></body></html>`;

export const layOut = (letter: Letter): Mail => ({
  to: letter.to,
  subject: letter.subject,
  text: asText(letter),
  html: asHtml(letter),
});
