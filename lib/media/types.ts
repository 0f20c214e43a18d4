/** A source that expo-image and expo-audio both accept. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A file on this device: a `file:` URI on phones, and a `blob:` or `data:` URL on the web. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface Download {
  /** An API path such as `/contacts/export`. */
  path: string;
  params?: Record<string, string | undefined>;
  fileName: string;
  mimeType: string;
}
