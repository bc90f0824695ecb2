export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
  attachment?: SharedFile;
}

/** Hands data to other apps. Temporary plaintext copies are deleted. */
export interface Sharing {
  /** Opens the system share sheet. Returns `false` if the user dismissed it. */
  shareFile(file: SharedFile): Promise<boolean>;
  openMailDraft(draft: MailDraft): Promise<void>;
}
