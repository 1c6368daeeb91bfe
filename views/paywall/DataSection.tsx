import {useIntl} from 'react-intl';
import {DeleteAllDataRow} from '../../components/account/DeleteAllDataRow';
import {ListCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {ExportRow} from '../../components/sharing/ExportRow';
import {selectCruises} from '../../store/cruises';
import {selectHasLapsed} from '../../store/entitlement';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

/** Keeps export and deletion reachable without a subscription, for anyone who may have data. */
export const DataSection = () => {
  const {formatMessage} = useIntl();
  // After a reinstall, sync can bring cruises to a phone that was never subscribed.
  const mayHaveData = useAppSelector(
    state => selectHasLapsed(state) || selectCruises(state).length > 0,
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
