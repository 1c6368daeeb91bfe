import {Screen, ScreenTitle} from '../../components/Screen';

export const PortPicker = () => (
  <Screen>
    <ScreenTitle title="PortPicker" />
  </Screen>
);
