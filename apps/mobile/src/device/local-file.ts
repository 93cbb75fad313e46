/** A file on this device. */
export interface LocalFile {
  /** A `file:` URI on a phone and a `blob:` URL in a browser. */
  readonly uri: string;
  readonly name: string;
  /** As the system reports it, which is usually from the extension. */
  readonly mimeType: string;
}
