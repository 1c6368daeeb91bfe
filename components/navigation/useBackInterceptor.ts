import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../../services/useServices';
import {useScreen} from './useScreen';

/** While `isActive`, going back calls `onBack` and leaves the screen open. */
export const useBackInterceptor = (
  isActive: boolean,
  onBack: () => void,
): void => {
  const {navigator} = useServices();
  const {screenId} = useScreen();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isActive) {
      return navigator.interceptBack(screenId, () => handleBack());
    }
  }, [isActive, navigator, screenId]);
};
