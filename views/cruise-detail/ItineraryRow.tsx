import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTimeFormatter} from '../../components/useTimeFormatter';
import {getLocalDate} from '../../helpers/dateFormat';
import type {ItineraryEntry} from '../../helpers/itinerary';
import {MIN_TOUCH_SIZE} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {messages} from './messages';

/** Returns "Left Sat 9 Jan, 16:32", "Sun 10 Jan, 08:05 – 17:00" and so on, in port time. */
const useTimesText = (entry: ItineraryEntry): string | null => {
  const {formatMessage} = useIntl();
  const {formatTime, formatDateTime} = useTimeFormatter();
  const {port, status, arrivedAt, departedAt} = entry;
  const getDate = (instant: string) => getLocalDate(instant, port.timeZone);
  const formatPortTime = (instant: string) =>
    formatDateTime(instant, 'weekdayDayMonth', port.timeZone);

  if (arrivedAt && departedAt) {
    const departure =
      getDate(arrivedAt) === getDate(departedAt)
        ? formatTime(departedAt, port.timeZone)
        : formatPortTime(departedAt);
    return `${formatPortTime(arrivedAt)} – ${departure}`;
  }
  if (arrivedAt) {
    const message = status === 'next' ? messages.due : messages.arrived;
    return formatMessage(message, {time: formatPortTime(arrivedAt)});
  }
  if (departedAt) {
    return formatMessage(messages.left, {time: formatPortTime(departedAt)});
  }
  return status === 'next' ? formatMessage(messages.nextPort) : null;
};

interface Props {
  entry: ItineraryEntry;
  isFirst: boolean;
  isLast: boolean;
  /** Labels the planned ports, to tell them from the recorded stops around them. */
  marksPlanned: boolean;
}

export const ItineraryRow = ({entry, isFirst, isLast, marksPlanned}: Props) => {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const isMarked = marksPlanned && entry.status === 'planned';
  const note =
    useTimesText(entry) ?? (isMarked && formatMessage(messages.unrecorded));
  return (
    <Touchable
      style={styles.row}
      onPress={() => openScreen('PortDetail', {portId: entry.port.id})}>
      <View style={styles.timeline}>
        <View style={[styles.line, !isFirst && styles.drawn]} />
        <View
          style={[styles.dot, entry.status === 'visited' && styles.filled]}
        />
        <View style={[styles.line, !isLast && styles.drawn]} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.text}>
          {entry.port.name}
        </Text>
        {!!note && (
          <Text variant="caption" color="textMuted" style={styles.text}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    flexDirection: 'row',
    gap: 12,
  },
  timeline: {alignItems: 'center'},
  line: {flex: 1, width: 2},
  drawn: {backgroundColor: colors.border},
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filled: {backgroundColor: colors.primary},
  texts: {
    flex: 1,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1},
}));
