import {Screen, ScreenTitle} from '../../components/Screen';

export const ShipDetail = () => (
  <Screen>
    <ScreenTitle title="ShipDetail" />
  </Screen>
);
