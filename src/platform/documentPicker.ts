export interface PickedFile {
  name: string;
  content: Uint8Array;
}

export interface DocumentPicker {
  /**
   * Returns `null` if the user cancels. Rejects with `platform.fileTooLarge` before reading a file
   * above `maxByteCount`. Leaves no copy of the file behind.
   */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
