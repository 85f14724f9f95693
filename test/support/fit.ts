import { isOwnText } from './wording';

function measureTexts(front) {
  const texts = [...front.querySelectorAll('[dir]')].filter(({ firstChild }) => firstChild instanceof Text);
  const isCutShort = (text) =>
    text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8;
  function brokenWords({ firstChild: node }) {
    const range = new Range();
    return [...node.data.matchAll(/(?<!\S)\p{L}+(?=[.,]?(\s|$))/gu)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 ? [word] : [];
    });
  }
  return {
    cutShort: texts.filter(isCutShort).map((text) => text.textContent),
    broken: texts.flatMap(brokenWords),
  };
}

/** The app's own texts that are cut short, and words that break in the middle. Both depend on the machine's fonts. */
export async function fitFaults(region) {
  const { cutShort, broken } = await region.evaluate(measureTexts);
  return [
    ...cutShort.filter(isOwnText).map((text) => `Cut short: ${text}`),
    ...broken.map((word) => `Broken: ${word}`),
  ];
}
