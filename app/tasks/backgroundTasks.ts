import type {BackgroundTask} from '../context';
import {startAccountGonePrompt} from './accountGonePrompt';
import {startEntitlementChecks} from './entitlementChecks';
import {startEmbarkTimeZones} from './embarkTimeZones';
import {startLifecycleEvents} from './lifecycleEvents';
import {startNativeTheme} from './nativeTheme';
import {startPortsRefresh} from './portsRefresh';
import {startBackgroundFlush, startSaveFailureNotice} from './persistence';
import {startQuoteQueue} from './quoteQueue';
import {startRootNavigation} from './rootNavigation';
import {startSync} from './sync';
import {startUsageEvents} from './usageEvents';
import {startWelcomeHome} from './welcomeHome';
import {startWidgetUpdates} from './widgetUpdates';
import {startFileCleanup} from './fileCleanup';
import {startPhotoTransfers} from './photoTransfers';

/** Started in this order, once the stored state has loaded. */
export const backgroundTasks: BackgroundTask[] = [
  startLifecycleEvents,
  startBackgroundFlush,
  startSaveFailureNotice,
  startSync,
  startAccountGonePrompt,
  startEmbarkTimeZones,
  startNativeTheme,
  startRootNavigation,
  startPortsRefresh,
  startPhotoTransfers,
  startFileCleanup,
  startQuoteQueue,
  startUsageEvents,
  startEntitlementChecks,
  startWelcomeHome,
  startWidgetUpdates,
];
