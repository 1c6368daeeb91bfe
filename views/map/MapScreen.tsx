import {Screen, ScreenTitle} from '../../components/Screen';

export const MapScreen = () => (
  <Screen>
    <ScreenTitle title="Map" />
  </Screen>
);
