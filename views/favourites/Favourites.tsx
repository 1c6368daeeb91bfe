import {Screen, ScreenTitle} from '../../components/Screen';

export const Favourites = () => (
  <Screen>
    <ScreenTitle title="Favourites" />
  </Screen>
);
