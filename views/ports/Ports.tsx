import {Screen, ScreenTitle} from '../../components/Screen';

export const Ports = () => (
  <Screen>
    <ScreenTitle title="Ports" />
  </Screen>
);
