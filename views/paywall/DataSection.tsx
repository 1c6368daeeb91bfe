import {useIntl} from 'react-intl';
import {DeleteAllDataRow} from '../../components/account/DeleteAllDataRow';
import {ListCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {ExportRow} from '../../components/sharing/ExportRow';
import {selectHasLapsed} from '../../store/entitlement';
import {selectHasUserData} from '../../store/hasUserData';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

/** Keeps export and deletion reachable without a subscription, for anyone who may have data. */
export const DataSection = () => {
  const {formatMessage} = useIntl();
  // After a reinstall, sync can bring data to a phone that was never subscribed.
  const mayHaveData = useAppSelector(
    state => selectHasLapsed(state) || selectHasUserData(state),
  );
  if (!mayHaveData) {
    return null;
  }
  return (
    <Section title={formatMessage(messages.yourData)}>
      <ListCard>
        <ExportRow />
        <DeleteAllDataRow />
      </ListCard>
    </Section>
  );
};
