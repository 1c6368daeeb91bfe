import ListX from 'lucide-react-native/icons/list-x';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {messages} from './messages';

/** Replaces a list that a sync deleted while it was open. */
export const MissingChecklist = () => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  useTopBar({title: ''});
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={ListX}
          title={formatMessage(messages.missingTitle)}
          body={formatMessage(messages.missingBody)}>
          <Button
            label={formatMessage(commonMessages.close)}
            onPress={closeScreen}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};
