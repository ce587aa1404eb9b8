export type PdfLink = {
  /** Signed and short-lived. Request a new link for each download. */
  pdfUrl: string;
  fileName: string;
};
