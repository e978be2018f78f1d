export interface Links {
  privacy?: string;
  terms?: string;
  version: string;
  open(url: string): void;
}
