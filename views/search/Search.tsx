import {Screen, ScreenTitle} from '../../components/Screen';

export const Search = () => (
  <Screen>
    <ScreenTitle title="Search" />
  </Screen>
);
