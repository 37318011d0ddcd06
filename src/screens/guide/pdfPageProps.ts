export type PdfPageProps = {
  uri: string;
  /** From 1. */
  page: number;
  password?: string;
  /** The person swiped to another page. */
  onTurned(page: number): void;
  onFailed(): void;
};
