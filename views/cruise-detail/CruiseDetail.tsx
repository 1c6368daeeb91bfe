import {useEffect} from 'react';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useIsScreenVisible} from '../../components/navigation/useScreen';
import {selectCruiseById} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {CruiseContent} from './CruiseContent';

export const CruiseDetail = ({cruiseId}: {cruiseId: string}) => {
  const cruise = useAppSelector(state => selectCruiseById(state, cruiseId));
  const {closeScreen} = useNavigation();
  const isVisible = useIsScreenVisible();

  // The cruise was deleted in the editor or on another device.
  useEffect(() => {
    if (!cruise && isVisible) {
      closeScreen();
    }
  }, [cruise, isVisible, closeScreen]);

  return cruise && <CruiseContent cruise={cruise} />;
};
