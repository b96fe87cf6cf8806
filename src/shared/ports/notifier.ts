export interface Notice {
  /** A later notice with the same id replaces the earlier one. */
  id: string;
  title: string;
  body: string;
}

export interface Notifier {
  notify(notice: Notice): Promise<void>;
}
