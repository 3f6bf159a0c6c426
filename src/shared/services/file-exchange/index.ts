export interface TextFile {
  name: string;
  text: string;
  kind: keyof typeof FILE_KINDS;
}

export interface PickedFile {
  /** In bytes, known before the file is read. */
  size: number;
  text(): Promise<string>;
}

/** How files leave the app and come into it. */
export interface FileExchange {
  /** Null where the person backs out. */
  pick(): Promise<PickedFile | null>;
  /** The share sheet on a phone, and a download in a browser. Neither tells what became of it. */
  send(file: TextFile): Promise<void>;
}

export const FILE_KINDS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};
