import {Screen, ScreenTitle} from '../../components/Screen';

export const MyCruises = () => (
  <Screen>
    <ScreenTitle title="MyCruises" />
  </Screen>
);
