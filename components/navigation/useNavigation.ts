import {useMemo} from 'react';
import {useServices} from '../../services/useServices';
import {useScreen} from './useScreen';

export const useNavigation = () => {
  const {navigator} = useServices();
  const {screenId} = useScreen();
  return useMemo(
    () => ({
      openScreen: navigator.openScreen,
      openTab: navigator.openTab,
      closeScreen: () => navigator.closeScreen(screenId),
    }),
    [navigator, screenId],
  );
};
