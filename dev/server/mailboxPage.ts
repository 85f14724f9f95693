import { escapeHtml } from '@keyround/core/values/html';
import type { ReceivedMail } from './mailbox';

const SHOWN_MAILS = 30;

const entry = ({ to, subject, html }: ReceivedMail, index: number) => `
<details ${index === 0 ? 'open' : ''}>
  <summary><b>${escapeHtml(subject)}</b> <span>to ${escapeHtml(to)}</span></summary>
  <iframe title="${escapeHtml(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${escapeHtml(html.replace('<head>', '<head><base target="_blank">'))}"></iframe>
</details>`;

export const mailboxPage = (mails: ReceivedMail[]) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Keyround mailbox</title>
<style>
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f2f2f7; color: #1c1917; font: 16px system-ui }
  details { margin: 12px 0; padding: 16px; border-radius: 16px; background: white }
  summary { cursor: pointer } span, p { color: #67615d } a { color: #9a4e00 }
  iframe { width: 100%; height: 520px; margin-top: 12px; border: 0; border-radius: 12px }
</style>
<h1>Mailbox</h1>
<p>${mails.length === 0 ? 'No mail yet.' : 'What the development server has sent, newest first.'} <a href="">Check for mail</a></p>
${mails.slice(-SHOWN_MAILS).reverse().map(entry).join('')}`;
