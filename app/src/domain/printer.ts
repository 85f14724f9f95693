/** Portrait, in points (1/72 inch). */
export const paperSizes = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export type Paper = keyof typeof paperSizes;

export interface Printout {
  /** The PDF's name, without an extension. */
  name: string;
  /** A whole document with its own `@page` rule and margins, no scripts, and pictures as `data:` addresses. */
  html: string;
  paper: Paper;
  landscape?: boolean;
}

/** Cancelling is no failure. In a browser both open the print dialog, which can save a PDF. */
export interface Printer {
  print(printout: Printout): Promise<void>;
  sharePdf(printout: Printout): Promise<void>;
}
