import {useEffect} from 'react';
import {selectCruiseById, type Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {useNavigation} from '../navigation/useNavigation';
import {useIsScreenVisible} from '../navigation/useScreen';

/** Returns the cruise that a screen shows, and closes the screen once the cruise is deleted. */
export const useScreenCruise = (cruiseId: string): Cruise | undefined => {
  const cruise = useAppSelector(state => selectCruiseById(state, cruiseId));
  const {closeScreen} = useNavigation();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!cruise && isVisible) {
      closeScreen();
    }
  }, [cruise, isVisible, closeScreen]);

  return cruise;
};
