import {useCallback, useDeferredValue, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Region} from '../../api/generated';
import {portMessages} from '../../components/ports/messages';
import {Screen, ScreenTitle} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';
import {PortResults} from './PortResults';
import {RegionChips} from './RegionChips';
import type {PortFilter} from './usePortResults';

const INITIAL_FILTER: PortFilter = {query: '', segment: 'all', region: null};

export const Ports = () => {
  const {formatMessage} = useIntl();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  // The controls render first; the list follows, and a newer keystroke interrupts it.
  const deferredFilter = useDeferredValue(filter);
  const changeFilter = useCallback(
    (changes: Partial<PortFilter>) =>
      setFilter(current => ({...current, ...changes})),
    [],
  );
  const changeRegion = useCallback(
    (region: Region | null) => changeFilter({region}),
    [changeFilter],
  );

  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)} />
      <View style={styles.controls}>
        <SearchField
          placeholder={formatMessage(portMessages.searchPlaceholder)}
          value={filter.query}
          onChangeText={query => changeFilter({query})}
        />
        <SegmentedControl
          label={formatMessage(messages.segments)}
          options={[
            {value: 'all', label: formatMessage(messages.allPorts)},
            {value: 'favourites', label: formatMessage(messages.favourites)},
          ]}
          value={filter.segment}
          onChange={segment => changeFilter({segment})}
        />
      </View>
      <RegionChips value={filter.region} onChange={changeRegion} />
      <PortResults filter={deferredFilter} onChange={changeFilter} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6, gap: 10},
});
