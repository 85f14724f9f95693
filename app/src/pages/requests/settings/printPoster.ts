import type { Paper } from '../../../domain/printer';
import { textsOf } from '../../../i18n/i18n';
import { markup } from '../../../print/html';
import { colors, inks, printPages, wordmark } from '../../../print/pages';
import { qrCode } from '../../../print/qrCode';

const styles = `
  .page { display: flex; flex-direction: column; align-items: center; justify-content: space-between;
    padding: 54pt 48pt 40pt; text-align: center }
  .site { max-height: 2.4em; overflow: hidden; font-size: 18pt; line-height: 1.2; font-weight: 700; color: ${inks.accent} }
  h1 { margin: 10pt 0; font-size: 46pt; line-height: 1.05; letter-spacing: -1pt }
  .lead { font-size: 19pt; color: ${inks.secondary} }
  .qr { width: 310pt; padding: 8pt; border: 8pt solid ${colors.accent}; border-radius: 30pt }
  .steps { display: flex; width: 100%; gap: 18pt; font-size: 14pt; font-weight: 700 }
  .steps div { flex: 1 }
  .steps b { display: block; width: 34pt; margin: 0 auto 8pt; border-radius: 50%; line-height: 34pt; font-size: 17pt;
    background: ${colors.accent} }
  .url { margin-top: 6pt; font-size: 9pt; color: ${inks.secondary}; overflow-wrap: anywhere }`;

export async function printPoster(paper: Paper, site: string, url: string) {
  const t = textsOf('requests');
  const steps = ([1, 2, 3] as const).map(
    (step) => markup`<div><b>${step}</b>${t(`poster.step${step}`)}</div>`,
  );
  return printPages({ name: `${t('poster')} ${site}`, paper }, styles, [
    markup`
      <div><div class="site">${site}</div><h1>${t('poster.headline')}</h1><div class="lead">${t('poster.lead')}</div></div>
      <div class="qr">${await qrCode(url)}</div>
      <div class="steps">${steps}</div>
      <div>${wordmark}<div class="url">${url}</div></div>`,
  ]);
}
