import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {messages} from './messages';

export const ShipFacts = ({ship}: {ship: Ship}) => {
  const {formatMessage, formatNumber} = useIntl();
  const {id, buildYear, grossTonnage, passengerCapacity} = ship;
  const facts = [
    {label: messages.buildYear, value: buildYear},
    {
      label: messages.guests,
      value: passengerCapacity && formatNumber(passengerCapacity),
    },
    {
      label: messages.grossTonnage,
      value: grossTonnage && formatNumber(grossTonnage),
    },
    {label: messages.imo, value: id},
  ].filter(({value}) => value);

  return (
    <Section title={formatMessage(messages.about)}>
      <ListCard>
        {facts.map(({label, value}) => (
          <View key={label.id} accessible style={styles.row}>
            <Text color="textMuted">{formatMessage(label)}</Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
