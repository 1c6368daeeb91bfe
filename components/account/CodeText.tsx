import {View} from 'react-native';
import {radii} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {Text} from '../Text';

/** Splits after every second group, so that a recovery code's lines fit a small phone. */
const breakLines = (code: string) => code.replace(/(\w+-\w+)-/g, '$1\n');

/** Shows a code for copying by eye. Screen readers spell it out. */
export const CodeText = ({code}: {code: string}) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text
        selectable
        testID="account-code"
        accessibilityLabel={[...code].join(' ')}
        variant="figure"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.code}>
        {breakLines(code)}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  box: {
    marginBottom: 6,
    paddingVertical: 18,
    paddingHorizontal: 4,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  code: {fontSize: 24, lineHeight: 36, letterSpacing: 1},
}));
