import {Screen, ScreenTitle} from '../../components/Screen';

export const Checklists = () => (
  <Screen>
    <ScreenTitle title="Checklists" />
  </Screen>
);
