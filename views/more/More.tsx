import {Screen, ScreenTitle} from '../../components/Screen';

export const More = () => (
  <Screen>
    <ScreenTitle title="More" />
  </Screen>
);
