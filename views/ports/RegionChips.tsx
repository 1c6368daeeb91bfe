import {memo} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Region} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {regionMessages, REGIONS} from '../../components/ports/regions';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';

interface Props {
  value: Region | null;
  onChange: (region: Region | null) => void;
}

export const RegionChips = memo(({value, onChange}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <View role="radiogroup" aria-label={formatMessage(messages.regions)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {[null, ...REGIONS].map(region => (
          <Chip
            key={region}
            role="radio"
            aria-checked={region === value}
            isSelected={region === value}
            label={formatMessage(
              region ? regionMessages[region] : messages.allRegions,
            )}
            onPress={() => onChange(region)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {paddingHorizontal: SCREEN_MARGIN, gap: 8},
});
