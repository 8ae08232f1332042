/** A file on the device: picked, recorded or kept as a draft. */
export interface LocalFile {
  /** Usable as the `uri` of an Image or Video source. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type DocumentKind = 'spreadsheet' | 'animation' | 'audio';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface Files {
  /** Opens the system's document picker. Returns null when the user cancels. */
  pickDocument(kind: DocumentKind): Promise<LocalFile | null>;
  /**
   * Downloads a file and opens the share sheet, from which the user saves or
   * sends it. Rejects unless the response has status 200.
   */
  downloadAndShare(request: DownloadRequest): Promise<void>;
  /** Appends `file` as a multipart part; the phone streams it from disk. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}
