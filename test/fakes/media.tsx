import {View} from 'react-native';
import type {MediaViews} from '../../services/media';

/** Views that draw nothing. A test finds one by its `testID` and fires its callbacks. */
export const fakeMediaViews: MediaViews = {
  VideoPlayer: props => <View testID="video-player" {...props} />,
  WebView: props => <View testID="web-view" {...props} />,
};
