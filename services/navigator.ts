import type {ComponentType} from 'react';
import type {Theme, ThemePreference} from '../theme/theme';
import type {RouteArguments, RouteName, TabName} from './routes';

/** The names of the PNG files in assets/bar-icons. */
export type BarIconName =
  | 'anchor'
  | 'chevron-left'
  | 'ellipsis'
  | 'house'
  | 'map'
  | 'plus'
  | 'share'
  | 'ship'
  | 'star'
  | 'star-filled'
  | 'x';

export interface ScreenOptions {
  presentation: 'root' | 'push' | 'modal';
  hasTopBar: boolean;
  /** The content behind the status bar is dark in both themes. */
  hasDarkHeader?: boolean;
  allowsLandscape?: boolean;
}

export interface RegisteredScreen extends ScreenOptions {
  Component: ComponentType<{screenId: string; params: object}>;
}

export interface Tab {
  name: TabName;
  label: string;
  icon: BarIconName;
}

export interface TopBarButton {
  /** Unique within the bar. Shown when there is no icon, and read by screen readers. */
  label: string;
  icon?: BarIconName;
  color?: string;
  isProminent?: boolean;
}

export interface TopBar {
  title: string;
  leftButton?: TopBarButton;
  /** In left-to-right order. */
  rightButtons?: TopBarButton[];
}

type Unsubscribe = () => void;

export interface Navigator {
  registerScreens(screens: Record<RouteName, RegisteredScreen>): void;
  /** Android calls `listener` again when it recreates the activity; the root must then be set again. */
  subscribeToLaunch(listener: () => void): Unsubscribe;
  applyTheme(theme: Theme, preference: ThemePreference): void;

  setTabsRoot(tabs: Tab[]): Promise<void>;
  setScreenRoot(name: RouteName): Promise<void>;
  /** Pushes or presents a screen above the visible one, unless another is already opening. */
  openScreen(...route: RouteArguments): void;
  /** Closes the visible screen. Does nothing if `screenId` is closing or closed. */
  closeScreen(screenId: string): Promise<void>;
  /** Shows the tab's first screen, with `route` above it when given. */
  openTab(name: TabName, route?: RouteArguments): Promise<void>;

  getVisibleScreenId(): string | null;
  subscribeToVisibleScreen(listener: () => void): Unsubscribe;

  setTopBar(screenId: string, topBar: TopBar): void;
  subscribeToTopBarPress(
    screenId: string,
    listener: (label: string) => void,
  ): Unsubscribe;
  /** Calls `onBack` in place of the back button, back gesture and Android back key. The latest interceptor wins. */
  interceptBack(screenId: string, onBack: () => void): Unsubscribe;
}
