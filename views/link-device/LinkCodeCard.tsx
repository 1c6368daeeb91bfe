import Clock from 'lucide-react-native/icons/clock';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import {useIntl} from 'react-intl';
import {useCreateLinkCodeMutation} from '../../api/generated';
import {CodeText} from '../../components/account/CodeText';
import {describeRequestError} from '../../components/account/describeRequestError';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {messages} from './messages';
import {useSecondsLeft} from './useSecondsLeft';

/** Counted from the request, because the phone's clock may differ from the server's `expiresAt`. */
const CODE_LIFETIME_MS = 10 * 60_000;

const formatSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const LinkCodeCard = () => {
  const {formatMessage} = useIntl();
  const [createCode, {data, error, isLoading, startedTimeStamp = 0}] =
    useCreateLinkCodeMutation();
  const secondsLeft = useSecondsLeft(
    data ? startedTimeStamp + CODE_LIFETIME_MS : 0,
  );
  const isExpired = !!data && secondsLeft === 0;

  return (
    <>
      {error && <Banner text={formatMessage(describeRequestError(error))} />}
      <Card>
        {data && !isExpired ? (
          <EmptyState
            icon={TabletSmartphone}
            title={formatMessage(messages.codeTitle)}
            body={formatMessage(messages.codeBody)}>
            <CodeText code={data.code} />
            <Text variant="caption" color="textMuted" align="center">
              {formatMessage(messages.timeLeft, {
                time: formatSeconds(secondsLeft),
              })}
            </Text>
            <Button
              variant="plain"
              label={formatMessage(messages.getNewCode)}
              onPress={() => createCode()}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon={isExpired ? Clock : TabletSmartphone}
            title={formatMessage(
              isExpired ? messages.expiredTitle : messages.introTitle,
            )}
            body={formatMessage(
              isExpired ? messages.expiredBody : messages.introBody,
            )}>
            <Button
              label={formatMessage(
                isExpired ? messages.getNewCode : messages.getCode,
              )}
              isLoading={isLoading}
              onPress={() => createCode()}
            />
          </EmptyState>
        )}
      </Card>
    </>
  );
};
