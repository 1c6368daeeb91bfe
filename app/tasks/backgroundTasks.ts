import type {BackgroundTask} from '../context';
import {startAccountGonePrompt} from './accountGonePrompt';
import {startEmbarkTimeZones} from './embarkTimeZones';
import {startEntitlementChecks} from './entitlementChecks';
import {startFileCleanup} from './fileCleanup';
import {startLifecycleEvents} from './lifecycleEvents';
import {startNativeTheme} from './nativeTheme';
import {startBackgroundFlush, startSaveFailureNotice} from './persistence';
import {startPhotoTransfers} from './photoTransfers';
import {startPortsRefresh} from './portsRefresh';
import {startQuoteQueue} from './quoteQueue';
import {startRootNavigation} from './rootNavigation';
import {startSync} from './sync';
import {startUsageEvents} from './usageEvents';
import {startWelcomeHome} from './welcomeHome';
import {startWidgetUpdates} from './widgetUpdates';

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
