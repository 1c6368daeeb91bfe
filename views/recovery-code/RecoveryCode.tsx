import {useIntl} from 'react-intl';
import {CodeScreen} from '../../components/account/CodeScreen';
import {JoinAccountForm} from '../../components/account/JoinAccountForm';
import {messages} from './messages';
import {RecoveryCodeCard} from './RecoveryCodeCard';

export const RecoveryCode = () => {
  const {formatMessage} = useIntl();
  return (
    <CodeScreen
      title={formatMessage(messages.title)}
      createLabel={formatMessage(messages.create)}
      createContent={<RecoveryCodeCard />}
      enterContent={
        <JoinAccountForm
          kind="recovery"
          instructions={formatMessage(messages.instructions)}
          fieldLabel={formatMessage(messages.title)}
          submitLabel={formatMessage(messages.submit)}
          successText={formatMessage(messages.restored)}
        />
      }
    />
  );
};
