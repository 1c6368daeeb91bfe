import {createRoot} from 'react-dom/client';
import {startApp} from '../../app/startApp';
import {createPreviewNavigator} from './navigation/navigator';
import {PhoneFrame} from './navigation/PhoneFrame';
import {createPreviewServices} from './services';
import './swipeClicks';
import './textInputState';

const {navigator, layout} = createPreviewNavigator();
startApp(createPreviewServices(navigator));

createRoot(document.getElementById('phone')!).render(
  <PhoneFrame navigator={navigator} layout={layout} />,
);
