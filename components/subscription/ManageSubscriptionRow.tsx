import CreditCard from 'lucide-react-native/icons/credit-card';
import {useIntl} from 'react-intl';
import {useServices} from '../../services/useServices';
import {selectEntitlement} from '../../store/entitlement';
import {useAppSelector} from '../../store/hooks';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {showToast} from '../toast/toast';
import {messages} from './messages';

export const ManageSubscriptionRow = () => {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const {plan, inTrial} = useAppSelector(selectEntitlement);

  const openStore = () =>
    billing
      .showManageSubscription()
      .catch(() => showToast({text: formatMessage(messages.manageFailed)}));

  return (
    <ListRow
      title={formatMessage(messages.manage)}
      subtitle={plan && formatMessage(messages.status, {plan, inTrial})}
      leading={<IconTile icon={CreditCard} />}
      hasChevron
      onPress={openStore}
    />
  );
};
