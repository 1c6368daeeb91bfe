import {Screen, ScreenTitle} from '../../components/Screen';

export const QuoteRequest = () => (
  <Screen>
    <ScreenTitle title="QuoteRequest" />
  </Screen>
);
