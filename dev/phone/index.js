import '../../native/polyfills';
import {startApp} from '../../app/startApp';
import {createNativeServices} from '../../native/services';

startApp({...createNativeServices()});
