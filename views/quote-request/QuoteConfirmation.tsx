import MailCheck from 'lucide-react-native/icons/mail-check';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Screen, ScrollContent} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {messages} from './messages';
import {QuoteList} from './QuoteList';

interface Props {
  email: string;
  onRequestAnother: () => void;
}

export const QuoteConfirmation = ({email, onRequestAnother}: Props) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const isConnected = useAppSelector(selectIsConnected);
  const title = formatMessage(
    isConnected
      ? messages.confirmationTitle
      : messages.offlineConfirmationTitle,
  );
  const body = isConnected
    ? messages.confirmationBody
    : messages.offlineConfirmationBody;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen
      footer={
        <Button
          label={formatMessage(commonMessages.done)}
          onPress={closeScreen}
        />
      }>
      <ScrollContent>
        <EmptyState
          icon={MailCheck}
          title={title}
          body={formatMessage(body, {email})}
        />
        <QuoteList />
        <Button
          variant="plain"
          label={formatMessage(messages.requestAnother)}
          onPress={onRequestAnother}
        />
      </ScrollContent>
    </Screen>
  );
};
