import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Port} from '../../store/ports';
import {SCREEN_MARGIN} from '../../theme/theme';
import {Card, CardSegment} from '../Card';
import {ErrorState} from '../ErrorState';
import {ScrollContent} from '../Screen';
import {SkeletonList} from '../Skeleton';
import {usePortsDownload} from './usePortsDownload';

interface Props {
  ports: Port[];
  renderRow: (port: Port) => ReactElement;
  /** The list scrolls to its top when this changes. */
  filterKey: string;
  emptyState: ReactElement;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

const getPortId = (port: Port) => port.id;

/** A virtualised list of ports, with the states of the directory's first download. */
export const PortList = ({
  ports,
  renderRow,
  filterKey,
  emptyState,
  onRefresh,
  isRefreshing,
}: Props) => {
  const {isLoaded, error, retry} = usePortsDownload();
  const listRef = useRef<FlashListRef<Port>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  if (!isLoaded) {
    return (
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonList rowCount={7} />
        )}
      </ScrollContent>
    );
  }
  if (ports.length === 0) {
    return (
      <ScrollContent>
        <Card>{emptyState}</Card>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={ports}
      keyExtractor={getPortId}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === ports.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      // By default the list follows the first visible row when a filter moves it.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onRefresh={onRefresh}
      refreshing={isRefreshing}
    />
  );
};

const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN, paddingTop: 4},
});
