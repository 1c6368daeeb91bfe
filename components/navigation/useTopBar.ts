import {useEffect, useEffectEvent} from 'react';
import type {TopBar, TopBarButton} from '../../services/navigator';
import {useServices} from '../../services/useServices';
import {useTheme} from '../../theme/useTheme';
import {useScreen} from './useScreen';

export interface TopBarAction extends TopBarButton {
  onPress: () => void;
}

interface TopBarContent {
  title: string;
  leftButton?: TopBarAction;
  rightButtons?: TopBarAction[];
}

/** Sets the native top bar's title and buttons. */
export const useTopBar = ({
  title,
  leftButton,
  rightButtons = [],
}: TopBarContent): void => {
  const {navigator} = useServices();
  const {screenId} = useScreen();
  const {colors} = useTheme();

  // Serialising drops the callbacks, so the bar updates only when its appearance changes.
  const serializedTopBar = JSON.stringify({
    title,
    leftButton: leftButton && {color: colors.primary, ...leftButton},
    rightButtons: rightButtons.map(each => ({color: colors.primary, ...each})),
  });
  useEffect(() => {
    navigator.setTopBar(screenId, JSON.parse(serializedTopBar) as TopBar);
  }, [navigator, screenId, serializedTopBar]);

  const handlePress = useEffectEvent((label: string) =>
    [leftButton, ...rightButtons]
      .find(button => button?.label === label)
      ?.onPress(),
  );
  useEffect(
    () =>
      navigator.subscribeToTopBarPress(screenId, label => handlePress(label)),
    [navigator, screenId],
  );
};
