import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import ShipIcon from 'lucide-react-native/icons/ship';
import {memo, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {Card, CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import {SkeletonList} from '../../components/Skeleton';
import {selectShips} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';
import {SearchResultRow} from './SearchResultRow';
import {createShipSearch, MIN_QUERY_LENGTH} from './shipSearch';

interface Props {
  query: string;
  onSelect: (ship: Ship) => void;
}

const getShipId = (ship: Ship) => ship.id;

/** Memoised, so that a keystroke renders only the search field. */
export const SearchResults = memo(({query, onSelect}: Props) => {
  const {formatMessage} = useIntl();
  const {hasCache, isRefreshing, error, refresh} = useFleetRefresh();
  const ships = useAppSelector(selectShips);
  const searchShips = useMemo(() => createShipSearch(ships), [ships]);
  const results = useMemo(() => searchShips(query), [query, searchShips]);

  const renderEmptyState = () => {
    if (!hasCache) {
      return error && !isRefreshing ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <SkeletonList rowCount={4} />
      );
    }
    return (
      <Card>
        {query.length < MIN_QUERY_LENGTH ? (
          <EmptyState
            icon={ShipIcon}
            title={formatMessage(messages.hintTitle)}
            body={formatMessage(messages.hintBody, {shipCount: ships.length})}
          />
        ) : (
          <EmptyState
            icon={SearchX}
            title={formatMessage(messages.noMatchesTitle, {query})}
            body={formatMessage(messages.noMatchesBody)}
          />
        )}
      </Card>
    );
  };

  return (
    <>
      <FleetBanner error={error} />
      <View style={styles.list}>
        <FlashList
          // A new query starts at the top of its results.
          key={query}
          data={results}
          keyExtractor={getShipId}
          renderItem={({item, index}) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === results.length - 1}>
              <SearchResultRow
                ship={item}
                query={query}
                onPress={() => onSelect(item)}
              />
            </CardSegment>
          )}
          ListEmptyComponent={renderEmptyState()}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  list: {flex: 1, marginHorizontal: -SCREEN_MARGIN},
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
});
