/** A file on this device: picked, pasted, dropped or generated. */
export type LocalFile = {
  name: string;
  mime: string;
  sizeBytes: number;
  /** A `file:` URI on a phone, and an object URL in a browser. */
  uri: string;
  /** The content, in a browser only. */
  blob?: Blob;
};

/** A multipart body with `file`. The `name` field is there because runtimes percent-encode a part's file name. */
export function createFileForm({ name, mime, uri, blob }: LocalFile): FormData {
  const form = new FormData();
  form.append('name', name);
  // React Native reads a part from `{uri}`, which the DOM types do not describe.
  form.append('file', blob ?? ({ uri, name, type: mime } as unknown as Blob));
  return form;
}
