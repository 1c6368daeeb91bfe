export const WIDGET_STYLES = ['classic', 'ocean', 'minimal'] as const;

export type WidgetStyle = (typeof WIDGET_STYLES)[number];

/**
 * What a widget shows from one midnight until the next entry. An empty text is
 * not drawn. WidgetSnapshot.swift and WidgetSnapshot.kt decode this shape.
 */
export interface WidgetEntry {
  /** YYYY-MM-DD. The entry starts at midnight of this date in `timeZone`. */
  validFrom: string;
  /** Null means the device's zone, which the widget reads at each refresh. */
  timeZone: string | null;
  /** Classic only: the label above the figure. */
  eyebrow: string;
  /** The day count. Exactly one of `figure` and `message` is set. */
  figure: string;
  unit: string;
  /** Minimal only: the line below the figure or message. */
  caption: string;
  message: string;
  title: string;
  /** Classic only: the line below the title. */
  detail: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface WidgetSnapshot {
  cruiseName: string | null;
  departDate: string | null;
  style: WidgetStyle;
  /** In chronological order. The first entry is current when it is written. */
  timeline: [WidgetEntry, ...WidgetEntry[]];
}

export interface WidgetStore {
  /** Stores the snapshot and redraws the home-screen widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
