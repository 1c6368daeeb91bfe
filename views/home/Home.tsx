import {Screen, ScreenTitle} from '../../components/Screen';

export const Home = () => (
  <Screen>
    <ScreenTitle title="Home" />
  </Screen>
);
