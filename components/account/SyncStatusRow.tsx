import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {formatDate, getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {selectPendingRowCount} from '../../store/sync/pendingRows';
import {runSync} from '../../store/sync/runSync';
import {selectSyncStatus} from '../../store/sync/syncStatus';
import {selectServerTimestamp} from '../../store/sync/tables';
import type {ColorRole} from '../../theme/theme';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {useTimeFormatter} from '../useTimeFormatter';
import {useToday} from '../useToday';
import {syncMessages as messages} from './messages';

interface Summary {
  icon: LucideIcon;
  color: ColorRole;
  title: MessageDescriptor;
  count?: number;
  /** Replaces the time of the last sync. */
  detail?: MessageDescriptor;
}

const useSummary = (): Summary => {
  const {isRunning, errorKind, rejectedRowCount} =
    useAppSelector(selectSyncStatus);
  const isConnected = useAppSelector(selectIsConnected);
  const count = useAppSelector(selectPendingRowCount);

  if (isRunning) {
    return {icon: RefreshCw, color: 'primary', title: messages.syncing};
  }
  if (!isConnected || errorKind === 'unreachable') {
    const waiting = {
      title: messages.pending,
      count,
      detail: messages.waitingForConnection,
    };
    return {
      icon: CloudOff,
      color: 'warning',
      title: messages.offline,
      ...(count > 0 && waiting),
    };
  }
  if (errorKind) {
    return {
      icon: CloudAlert,
      color: 'warning',
      title: messages.unavailable,
      detail: messages.waitingForServer,
    };
  }
  if (rejectedRowCount > 0) {
    return {
      icon: CloudAlert,
      color: 'danger',
      title: messages.rejected,
      count: rejectedRowCount,
      detail: messages.waitingForServer,
    };
  }
  return count > 0
    ? {icon: RefreshCw, color: 'primary', title: messages.pending, count}
    : {icon: CloudCheck, color: 'success', title: messages.synced};
};

const useLastSyncText = (): string => {
  const {formatMessage} = useIntl();
  const timeZone = useServices().device.getTimeZone();
  const {formatTime} = useTimeFormatter();
  const today = useToday(timeZone);
  const timestamp = useAppSelector(selectServerTimestamp);
  if (timestamp === 0) {
    return formatMessage(messages.neverSynced);
  }
  const date = getLocalDate(timestamp, timeZone);
  return formatMessage(
    date === today ? messages.lastSyncedToday : messages.lastSynced,
    {
      day: formatDate(date, 'dayMonth'),
      time: formatTime(timestamp),
    },
  );
};

/** Shows the sync state, and syncs when pressed. */
export const SyncStatusRow = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {icon, color, title, count, detail} = useSummary();
  const lastSyncText = useLastSyncText();
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={formatMessage(title, {count})}
      subtitle={detail ? formatMessage(detail) : lastSyncText}
      accessibilityHint={formatMessage(messages.syncNowHint)}
      onPress={() => dispatch(runSync())}
    />
  );
};
