export type PickedFile = { kind: 'picked'; text: string } | { kind: 'cancelled' } | { kind: 'too-large' };

/** Both methods reject when the file cannot be written or read. */
export interface Files {
  save(name: string, text: string, mimeType: string): Promise<void>;
  pick(maxBytes: number): Promise<PickedFile>;
}
