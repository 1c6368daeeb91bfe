import {Screen, ScreenTitle} from '../../components/Screen';

export const Checklist = () => (
  <Screen>
    <ScreenTitle title="Checklist" />
  </Screen>
);
