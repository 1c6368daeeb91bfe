import {useState} from 'react';
import type {PlanId} from '../../services/billing';
import {useServices} from '../../services/useServices';
import {
  refreshEntitlement,
  selectIsSubscribed,
  setEntitlement,
} from '../../store/entitlement';
import {useAppStore} from '../../store/hooks';

export type CheckoutNotice =
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'unconfirmed'
  | 'nothingToRestore'
  | 'restoreFailed';

type Operation = 'purchase' | 'restore';

/** Buys or restores. On success the entitlement changes, which replaces the Paywall with the tabs. */
export const useCheckout = () => {
  const {billing} = useServices();
  const store = useAppStore();
  const [operation, setOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  const runOperation = async (
    name: Operation,
    getNotice: () => Promise<CheckoutNotice | null>,
  ) => {
    setNotice(null);
    setOperation(name);
    const errorNotice: CheckoutNotice =
      name === 'purchase' ? 'failed' : 'restoreFailed';
    setNotice(await getNotice().catch(() => errorNotice));
    setOperation(null);
  };

  const purchasePlan = (plan: PlanId) =>
    runOperation('purchase', async () => {
      const result = await billing.purchase(plan);
      if (result !== 'purchased') {
        return result;
      }
      await store.dispatch(refreshEntitlement());
      return selectIsSubscribed(store.getState()) ? null : 'unconfirmed';
    });

  const restorePurchase = () =>
    runOperation('restore', async () => {
      const entitlement = await billing.restore();
      store.dispatch(setEntitlement(entitlement));
      return entitlement.active ? null : 'nothingToRestore';
    });

  return {operation, notice, purchasePlan, restorePurchase};
};
