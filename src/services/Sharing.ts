export interface Sharing {
  /** Opens the system share sheet, which names the PDF after its file. */
  sharePdf(uri: string): Promise<void>;
  printPdf(uri: string): Promise<void>;
}
