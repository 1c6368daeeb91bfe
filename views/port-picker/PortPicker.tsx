import {useDeferredValue, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {portMessages} from '../../components/ports/messages';
import {NoMatchingPorts} from '../../components/ports/NoMatchingPorts';
import {PortList} from '../../components/ports/PortList';
import {PortRow} from '../../components/ports/PortRow';
import {usePortIndex} from '../../components/ports/usePortIndex';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {searchPorts} from '../../helpers/portSearch';
import type {RouteParams} from '../../services/routes';
import {SCREEN_MARGIN} from '../../theme/theme';

export const PortPicker = ({title, onSelect}: RouteParams['PortPicker']) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const index = usePortIndex();
  useTopBar({
    title,
    leftButton: {
      label: formatMessage(commonMessages.cancel),
      onPress: closeScreen,
    },
  });

  // Memoised, so that a keystroke renders the field first and the list afterwards.
  const list = useMemo(
    () => (
      <PortList
        ports={searchPorts(index, deferredQuery)}
        filterKey={deferredQuery}
        emptyState={<NoMatchingPorts query={deferredQuery} />}
        renderRow={port => (
          <PortRow
            port={port}
            onPress={() => {
              onSelect(port.id);
              closeScreen();
            }}
          />
        )}
      />
    ),
    [closeScreen, deferredQuery, index, onSelect],
  );

  return (
    <Screen>
      <View style={styles.search}>
        <SearchField
          autoFocus
          placeholder={formatMessage(portMessages.searchPlaceholder)}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {list}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8},
});
