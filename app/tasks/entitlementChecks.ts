import {isAnyOf} from '@reduxjs/toolkit';
import {refreshEntitlement} from '../../store/entitlement';
import {appForegrounded, connectionRestored} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import type {BackgroundTask} from '../context';

/** Checks the entitlement on foreground, on reconnect and when the store reports a transaction. */
export const startEntitlementChecks: BackgroundTask = ({store, services}) => {
  const checkEntitlement = () => store.dispatch(refreshEntitlement());
  const unsubscribeFromBilling = services.billing.subscribe(checkEntitlement);
  const removeListener = store.dispatch(
    addAppListener({
      matcher: isAnyOf(appForegrounded, connectionRestored),
      effect: checkEntitlement,
    }),
  );
  return () => {
    unsubscribeFromBilling();
    removeListener();
  };
};
