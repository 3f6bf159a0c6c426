export type AttachmentType = 'photo' | 'pdf';

/** A file that a picker has handed over, to be either kept or discarded. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  keepAs(localPath: string): Promise<void>;
  discard(): void;
}

/** The app's own folder. Every path is relative to it. */
export interface AttachmentFiles {
  /** Empty where the person backs out. */
  pick(type: AttachmentType): Promise<PickedFile[]>;
  list(): Promise<string[]>;
  remove(localPath: string): Promise<void>;
  /** Null where the file is missing. */
  uriOf(localPath: string): Promise<string | null>;
  openPdf(localPath: string): Promise<void>;
}
