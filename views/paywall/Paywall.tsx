import {Screen, ScreenTitle} from '../../components/Screen';

export const Paywall = () => (
  <Screen>
    <ScreenTitle title="Paywall" />
  </Screen>
);
