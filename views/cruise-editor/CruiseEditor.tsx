import {Screen, ScreenTitle} from '../../components/Screen';

export const CruiseEditor = () => (
  <Screen>
    <ScreenTitle title="CruiseEditor" />
  </Screen>
);
