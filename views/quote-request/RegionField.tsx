import {useField} from 'formik';
import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Region} from '../../api/generated';
import {PickerField} from '../../components/forms/PickerField';
import {REGIONS, regionMessages} from '../../components/ports/regions';
import {Sheet} from '../../components/Sheet';
import {ChipGroup} from './ChipGroup';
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
          <ChipGroup
            label={formatMessage(messages.region)}
            options={REGIONS.map(region => ({
              value: region,
              label: formatMessage(regionMessages[region]),
            }))}
            value={value}
            onChange={region => {
              setValue(region);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
};
