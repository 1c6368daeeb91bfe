import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {LIMITS} from '../../store/limits';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';
import {SearchResults} from './SearchResults';
import {useDebouncedValue} from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 300;

interface Props {
  /** Must keep its identity between keystrokes. */
  onSelect: (ship: Ship) => void;
  /** A button after the search field. */
  action?: ReactNode;
  renderFooter?: (query: string) => ReactNode;
}

export const ShipSearchLayout = ({onSelect, action, renderFooter}: Props) => {
  const {formatMessage} = useIntl();
  const [text, setText] = useState('');
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  return (
    <Screen footer={renderFooter?.(query)}>
      <View style={styles.column}>
        <View style={styles.searchRow}>
          <View style={styles.field}>
            <SearchField
              autoFocus
              maxLength={LIMITS.shipNameLength}
              placeholder={formatMessage(messages.placeholder)}
              value={text}
              onChangeText={setText}
            />
          </View>
          {action}
        </View>
        <SearchResults query={debouncedQuery} onSelect={onSelect} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, gap: 12},
  searchRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  field: {flex: 1},
});
