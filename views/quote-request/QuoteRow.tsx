import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {commonMessages} from '../../components/messages';
import {Pill} from '../../components/Pill';
import {regionMessages} from '../../components/ports/regions';
import {formatDate, getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {retryQuote, type StoredQuote} from '../../store/quotes';
import {MIN_TOUCH_SIZE} from '../../theme/theme';
import {messages} from './messages';

const STATUS_TILES = {
  queued: {icon: Clock, color: 'warning'},
  sent: {icon: CircleCheck, color: 'success'},
  failed: {icon: CircleAlert, color: 'danger'},
} as const;

export const QuoteRow = ({quote}: {quote: StoredQuote}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const timeZone = useServices().device.getTimeZone();
  const isConnected = useAppSelector(selectIsConnected);

  const tile = STATUS_TILES[quote.status];
  const title = formatMessage(messages.quoteTitle, {
    region: formatMessage(regionMessages[quote.region]),
    month: formatDate(quote.month, 'monthYear'),
  });
  const detail = {
    queued:
      quote.isPending && !isConnected
        ? messages.waitingForConnection
        : messages.waitingForDelivery,
    sent: messages.sentDetail,
    failed: messages.failedDetail,
  }[quote.status];
  const date = formatDate(
    getLocalDate(quote.createdAt, timeZone),
    'dayMonthYear',
  );

  return (
    <View>
      <ListRow
        leading={<IconTile {...tile} />}
        title={title}
        subtitle={formatMessage(detail, {date})}
        trailing={
          <Pill
            label={formatMessage(messages[quote.status])}
            color={tile.color}
          />
        }
      />
      {quote.status === 'failed' && (
        <Button
          variant="tinted"
          icon={RotateCw}
          label={formatMessage(commonMessages.retry)}
          aria-label={formatMessage(messages.retryQuote, {title})}
          style={styles.retryButton}
          onPress={() => dispatch(retryQuote(quote.id))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  retryButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 14,
    marginBottom: 12,
  },
});
