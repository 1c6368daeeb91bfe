import {useCallback, useEffect, useState} from 'react';
import {REQUEST_TIMEOUT_MS} from '../../api/request';
import {withTimeout} from '../../helpers/withTimeout';
import type {Plan} from '../../services/billing';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';

/** Loads the store's plans, and again when the network changes. Loaded plans outlive a failed reload. */
export const usePlans = () => {
  const {billing} = useServices();
  const isConnected = useAppSelector(selectIsConnected);
  const [plans, setPlans] = useState<Plan[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  const loadPlans = useCallback(() => {
    setHasFailed(false);
    withTimeout(billing.getPlans(), REQUEST_TIMEOUT_MS).then(setPlans, () =>
      setHasFailed(true),
    );
  }, [billing]);

  useEffect(loadPlans, [loadPlans, isConnected]);

  return {plans, hasFailed, loadPlans};
};
