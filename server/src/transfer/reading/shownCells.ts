// The workbook library gives stored values, which for two kinds of cell are not what a person sees: it takes #N/A for
// an empty cell, and gives 417 where the cell's format shows 00417. Both are made text before it reads them.

const PADDED_FORMAT = /<numFmt\b[^>]*\bformatCode="(0{2,64})"[^>]*>/g;
const CELL_STYLES = /<cellXfs\b.*?<\/cellXfs>/s;
const WHOLE_NUMBER_CELL = /<c ([^<>]*)>((?:<f\b[^<]*(?:<\/f>)?)?)<v>(\d+)(?:\.0+)?<\/v>/g;

const attribute = (tag: string, name: string) => new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];

/** By each style's number, the digits that it pads a number to. */
function paddingOfStyles(styles: string) {
  const widths = new Map(
    [...styles.matchAll(PADDED_FORMAT)].map(([tag, zeros = '']) => [
      attribute(tag, 'numFmtId'),
      zeros.length,
    ]),
  );
  const cellStyles = CELL_STYLES.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map((tag) => widths.get(attribute(tag, 'numFmtId')));
}

/** Takes the XML of a workbook's styles, and gives the function that rewrites the XML of each of its sheets. */
export function cellsAsShown(styles: string) {
  const padding = paddingOfStyles(styles);
  function padded(cell: string, tag: string, formula: string, digits: string) {
    const width = padding[Number(attribute(tag, 's'))];
    if (!width || (attribute(tag, 't') ?? 'n') !== 'n') return cell;
    return `<c ${tag.replace('t="n"', '')} t="str">${formula}<v>${digits.padStart(width, '0')}</v>`;
  }
  return (sheet: string) => {
    const withErrors = sheet.replace(/ t="e"(?=[^<>]*><[fv][ >])/g, ' t="str"');
    return padding.some(Boolean) ? withErrors.replace(WHOLE_NUMBER_CELL, padded) : withErrors;
  };
}
