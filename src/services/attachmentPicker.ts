export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** What FormData uploads, without the content passing through JavaScript. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface AttachmentPicker {
  /** Offers pictures and PDF files. Resolves to none if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
