import {Screen, ScreenTitle} from '../../components/Screen';

export const PortDetail = () => (
  <Screen>
    <ScreenTitle title="PortDetail" />
  </Screen>
);
