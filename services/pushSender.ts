export interface PushContent {
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

/** Local notifications, at most one for each cruise. */
export interface PushSender {
  /** Asks for permission unless the user has decided. Resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Replaces the cruise's scheduled notification. Delivers at once if `at` has passed. */
  schedule(cruiseId: string, at: Date, content: PushContent): Promise<void>;
  /** Removes the cruise's notification, whether scheduled or delivered. */
  cancel(cruiseId: string): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  cancelAll(): Promise<void>;
  /** Opens the system settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
}
