import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {CodeScreen} from '../../components/account/CodeScreen';
import {JoinAccountForm} from '../../components/account/JoinAccountForm';
import {useAppDispatch} from '../../store/hooks';
import {runSync} from '../../store/sync/runSync';
import {LinkCodeCard} from './LinkCodeCard';
import {messages} from './messages';

export const LinkDevice = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();

  // A device that joined while the screen was open has uploaded its rows by the time it closes.
  useEffect(
    () => () => {
      dispatch(runSync());
    },
    [dispatch],
  );

  return (
    <CodeScreen
      title={formatMessage(messages.title)}
      createLabel={formatMessage(messages.show)}
      createContent={<LinkCodeCard />}
      enterContent={
        <JoinAccountForm
          kind="link"
          instructions={formatMessage(messages.instructions)}
          fieldLabel={formatMessage(messages.field)}
          submitLabel={formatMessage(messages.submit)}
          successText={formatMessage(messages.linked)}
        />
      }
    />
  );
};
