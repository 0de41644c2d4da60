export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The screen that tapping it opens. */
  route: string;
}

export interface Notifications {
  /** Without the permission it does nothing. */
  showNow(notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
}
