import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useIntl} from 'react-intl';
import {useCreateRecoveryCodeMutation} from '../../api/generated';
import {CodeText} from '../../components/account/CodeText';
import {describeRequestError} from '../../components/account/describeRequestError';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useDialogs} from '../../components/useDialogs';
import {messages} from './messages';

export const RecoveryCodeCard = () => {
  const {formatMessage} = useIntl();
  const {requestConfirmation} = useDialogs();
  const {closeScreen} = useNavigation();
  const [createCode, {data, error, isLoading}] =
    useCreateRecoveryCodeMutation();

  const confirmCreation = async () => {
    const isConfirmed = await requestConfirmation({
      title: formatMessage(messages.confirmTitle),
      message: formatMessage(messages.confirmBody),
      confirmLabel: formatMessage(messages.confirm),
    });
    if (isConfirmed) {
      createCode();
    }
  };

  if (data) {
    return (
      <>
        <Card>
          <EmptyState
            icon={KeyRound}
            title={formatMessage(messages.codeTitle)}
            body={formatMessage(messages.codeBody)}>
            <CodeText code={data.code} />
            <Button
              label={formatMessage(messages.saved)}
              onPress={closeScreen}
            />
          </EmptyState>
        </Card>
        <Banner icon={ShieldAlert} text={formatMessage(messages.warning)} />
      </>
    );
  }
  return (
    <>
      {error && <Banner text={formatMessage(describeRequestError(error))} />}
      <Card>
        <EmptyState
          icon={LifeBuoy}
          title={formatMessage(messages.introTitle)}
          body={formatMessage(messages.introBody)}>
          <Button
            label={formatMessage(messages.createCode)}
            isLoading={isLoading}
            onPress={confirmCreation}
          />
        </EmptyState>
      </Card>
    </>
  );
};
