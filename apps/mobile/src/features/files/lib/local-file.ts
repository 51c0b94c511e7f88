/** A file on the phone that has passed the checks and is ready to upload. */
export type LocalFile = {
  uri: string;
  name: string;
  contentType: 'image/jpeg' | 'application/pdf';
  sizeBytes: number;
  /** Set when a stored draft's file has already been uploaded. */
  uploadId?: string;
};
