import {useField} from 'formik';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {getTint, radii} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {messages} from './messages';
import {QUOTE_RULES} from './quoteSchema';

export const TravellersField = () => {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const [{value}, , {setValue}] = useField<number>('travellers');

  const setCount = (count: number) => {
    setValue(count);
    AccessibilityInfo.announceForAccessibility(
      formatMessage(messages.travellerCount, {count}),
    );
  };

  return (
    <View style={styles.row}>
      <Text variant="label" color="textMuted" style={styles.label}>
        {formatMessage(messages.travellers)}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          size={20}
          label={formatMessage(messages.fewerTravellers)}
          disabled={value <= QUOTE_RULES.travellers.minimum}
          style={styles.button}
          onPress={() => setCount(value - 1)}
        />
        <Text variant="figure" align="center" style={styles.count}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          size={20}
          label={formatMessage(messages.moreTravellers)}
          disabled={value >= QUOTE_RULES.travellers.maximum}
          style={styles.button}
          onPress={() => setCount(value + 1)}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  label: {flexGrow: 1, paddingHorizontal: 4},
  stepper: {flexDirection: 'row', alignItems: 'center'},
  button: {borderRadius: radii.input, backgroundColor: getTint(colors.primary)},
  count: {minWidth: 48, paddingHorizontal: 6},
}));
