import type {RegisteredScreen, Tab, TopBar} from '../../../services/navigator';
import type {Theme} from '../../../theme/theme';

export interface ScreenEntry {
  screenId: string;
  screen: RegisteredScreen;
  params: object;
}

export interface PreviewLayout {
  theme: Theme;
  tabs: Tab[];
  /** The root screens mounted so far; a tab mounts when it is first selected. */
  roots: ScreenEntry[];
  selectedRootId: string | null;
  /** Pushed and modal screens. Both cover the tab bar, so one stack serves all tabs. */
  stack: ScreenEntry[];
  topBars: Record<string, TopBar>;
}

export const getVisibleScreenId = (layout: PreviewLayout): string | null =>
  layout.stack.at(-1)?.screenId ?? layout.selectedRootId;
