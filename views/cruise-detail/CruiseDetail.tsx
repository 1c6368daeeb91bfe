import {Screen, ScreenTitle} from '../../components/Screen';

export const CruiseDetail = () => (
  <Screen>
    <ScreenTitle title="CruiseDetail" />
  </Screen>
);
