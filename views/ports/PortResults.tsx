import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {FavouriteStar} from '../../components/favourites/FavouriteStar';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Pill} from '../../components/Pill';
import {PortList} from '../../components/ports/PortList';
import {PortRow} from '../../components/ports/PortRow';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import type {Port} from '../../store/ports';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';
import {NoPorts} from './NoPorts';
import {usePortResults, type PortFilter} from './usePortResults';

interface RowProps {
  port: Port;
  shipCount: number;
}

const ResultRow = memo(({port, shipCount}: RowProps) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <PortRow
      port={port}
      trailing={
        shipCount > 0 && (
          <Pill label={formatMessage(messages.inPort, {count: shipCount})} />
        )
      }
      control={<FavouriteStar kind="port" refId={port.id} name={port.name} />}
      onPress={() => openScreen('PortDetail', {portId: port.id})}
    />
  );
});

interface Props {
  filter: PortFilter;
  onChange: (changes: Partial<PortFilter>) => void;
}

export const PortResults = memo(({filter, onChange}: Props) => {
  const fleet = useFleetRefresh();
  const pullToRefresh = usePullToRefresh(fleet.refresh, fleet.isRefreshing);
  const {ports, shipCounts} = usePortResults(filter);
  return (
    <>
      <View style={styles.banner}>
        <FleetBanner error={fleet.error} />
      </View>
      <PortList
        ports={ports}
        filterKey={JSON.stringify(filter)}
        emptyState={<NoPorts filter={filter} onChange={onChange} />}
        renderRow={port => (
          <ResultRow port={port} shipCount={shipCounts.get(port.id) ?? 0} />
        )}
        {...pullToRefresh}
      />
    </>
  );
});

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 2},
});
