import {useField} from 'formik';
import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Region} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {PickerField} from '../../components/forms/PickerField';
import {REGIONS, regionMessages} from '../../components/ports/regions';
import {Sheet} from '../../components/Sheet';
import {messages} from './messages';

export const RegionField = ({style}: {style: StyleProp<ViewStyle>}) => {
  const {formatMessage} = useIntl();
  const [{value}, , {setValue}] = useField<Region | ''>('region');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        name="region"
        label={formatMessage(messages.region)}
        displayValue={value && formatMessage(regionMessages[value])}
        placeholder={formatMessage(messages.choose)}
        icon={Globe}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={formatMessage(messages.regionTitle)}
          onClose={() => setIsOpen(false)}>
          <View
            role="radiogroup"
            aria-label={formatMessage(messages.region)}
            style={styles.options}>
            {REGIONS.map(region => (
              <Chip
                key={region}
                role="radio"
                aria-checked={region === value}
                label={formatMessage(regionMessages[region])}
                isSelected={region === value}
                onPress={() => {
                  setValue(region);
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
