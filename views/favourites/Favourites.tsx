import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useTopBar} from '../../components/navigation/useTopBar';
import {usePortsDownload} from '../../components/ports/usePortsDownload';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import type {FavouriteKind} from '../../store/favourites';
import {SCREEN_MARGIN} from '../../theme/theme';
import {FavouriteList} from './FavouriteList';
import {messages} from './messages';

export const Favourites = () => {
  const {formatMessage} = useIntl();
  const [kind, setKind] = useState<FavouriteKind>('ship');
  const fleet = useFleetRefresh();
  const portsDownload = usePortsDownload();
  useTopBar({title: formatMessage(messages.title)});

  const fleetDownload = {
    isLoaded: fleet.hasCache,
    error: fleet.error,
    retry: fleet.refresh,
  };
  return (
    <Screen>
      <View style={styles.header}>
        <SegmentedControl
          label={formatMessage(messages.title)}
          options={[
            {value: 'ship', label: formatMessage(messages.ships)},
            {value: 'port', label: formatMessage(messages.ports)},
          ]}
          value={kind}
          onChange={setKind}
        />
        {kind === 'ship' && <FleetBanner error={fleet.error} />}
      </View>
      <FavouriteList
        key={kind}
        kind={kind}
        {...(kind === 'ship' ? fleetDownload : portsDownload)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
    gap: 12,
  },
});
