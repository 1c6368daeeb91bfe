import {Screen, ScreenTitle} from '../../components/Screen';

export const WidgetSettings = () => (
  <Screen>
    <ScreenTitle title="WidgetSettings" />
  </Screen>
);
