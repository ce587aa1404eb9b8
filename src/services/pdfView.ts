export type PdfViewProps = {
  url: string;
  onLoad: (pageCount: number) => void;
  /** Called when the file cannot be downloaded or opened. */
  onError: () => void;
};
