import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../helpers/dateFormat';
import {useTheme} from '../../theme/useTheme';
import {Tile} from '../IconTile';
import {Text} from '../Text';

/** The month and day of a `YYYY-MM-DD` date, for the start of a list row. */
export const DateTile = ({date}: {date: string}) => (
  <Tile backgroundColor={useTheme().colors.fill}>
    <View style={styles.content}>
      <Text variant="overline" color="accent" align="center">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="section" align="center" style={styles.day}>
        {date.slice(8)}
      </Text>
    </View>
  </Tile>
);

const styles = StyleSheet.create({
  content: {minWidth: 44, paddingHorizontal: 5, paddingVertical: 5},
  day: {lineHeight: 19},
});
