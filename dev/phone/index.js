import '../../native/polyfills';
import {startApp} from '../../app/startApp';
import {createNativeServices} from '../../native/services';
import {createFakeBilling} from '../../test/fakes/billing';

startApp({...createNativeServices(), billing: createFakeBilling()});
