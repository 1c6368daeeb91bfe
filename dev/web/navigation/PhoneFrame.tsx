import {useLayoutEffect, useMemo, useSyncExternalStore} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type {Observable} from '../../../helpers/observable';
import {PreviewTabBar, PreviewTopBar} from './Bars';
import {
  getVisibleScreenId,
  type PreviewLayout,
  type ScreenEntry,
} from './layout';
import type {PreviewNavigator} from './navigator';

const phoneElement = document.getElementById('phone')!;
const frame = {
  x: 0,
  y: 0,
  width: phoneElement.clientWidth,
  height: phoneElement.clientHeight,
};
const hasNotch = frame.height > 700;
const TOP_INSET = hasNotch ? 47 : 20;
const BOTTOM_INSET = hasNotch ? 28 : 0;

interface LayerProps {
  navigator: PreviewNavigator;
  layout: PreviewLayout;
  entry: ScreenEntry;
}

const ScreenLayer = ({navigator, layout, entry}: LayerProps) => {
  const {screenId, screen, params} = entry;
  const isVisible = getVisibleScreenId(layout) === screenId;
  const hasTabBar = layout.tabs.some(tab => tab.name === screenId);
  const content = useMemo(
    () => (
      <SafeAreaInsetsContext
        value={{
          top: screen.hasTopBar ? 0 : TOP_INSET,
          bottom: hasTabBar ? 0 : BOTTOM_INSET,
          left: 0,
          right: 0,
        }}>
        <screen.Component screenId={screenId} params={params} />
      </SafeAreaInsetsContext>
    ),
    [screen, screenId, params, hasTabBar],
  );
  return (
    <div
      className="layer"
      inert={!isVisible}
      aria-hidden={!isVisible}
      data-testid={isVisible ? 'visible-screen' : undefined}
      style={{paddingTop: screen.hasTopBar ? TOP_INSET : undefined}}>
      {screen.hasTopBar && (
        <PreviewTopBar
          navigator={navigator}
          entry={entry}
          topBar={layout.topBars[screenId]}
        />
      )}
      <div className="screen">{content}</div>
      {hasTabBar && (
        <PreviewTabBar
          navigator={navigator}
          tabs={layout.tabs}
          selectedName={screenId}
          bottomInset={BOTTOM_INSET}
        />
      )}
    </div>
  );
};

interface Props {
  navigator: PreviewNavigator;
  layout: Observable<PreviewLayout>;
}

/** Draws what react-native-navigation and the operating system draw on a phone. */
export const PhoneFrame = (props: Props) => {
  const layout = useSyncExternalStore(
    props.layout.subscribe,
    props.layout.getValue,
  );
  const {colors} = layout.theme;
  useLayoutEffect(() => {
    for (const [role, color] of Object.entries(colors)) {
      document.documentElement.style.setProperty(`--${role}`, color);
    }
  }, [colors]);

  const entries = [...layout.roots, ...layout.stack];
  const hasDarkHeader = entries.find(
    entry => entry.screenId === getVisibleScreenId(layout),
  )?.screen.hasDarkHeader;
  return (
    <SafeAreaFrameContext value={frame}>
      {entries.map(entry => (
        <ScreenLayer
          key={entry.screenId}
          navigator={props.navigator}
          layout={layout}
          entry={entry}
        />
      ))}
      <div
        className="status-bar"
        style={{
          height: TOP_INSET,
          color: hasDarkHeader ? colors.onImage : colors.text,
        }}>
        <span>Preview</span>
        <small>{import.meta.env.VITE_STATUS_NOTE}</small>
      </div>
    </SafeAreaFrameContext>
  );
};
