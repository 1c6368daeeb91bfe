import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {Button} from './Button';
import {Card} from './Card';
import {commonMessages} from './messages';
import {Text} from './Text';

interface Props {
  text: string;
  onRetry: () => void;
}

/** One line for a section that failed to load while the rest of its screen works. */
export const InlineError = ({text, onRetry}: Props) => {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      <CloudOff size={18} color={colors.textMuted} />
      <Text color="textMuted" style={styles.text}>
        {text}
      </Text>
      <Button
        variant="plain"
        label={formatMessage(commonMessages.retry)}
        onPress={() => onRetry()}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  text: {flexGrow: 1, flexBasis: '55%'},
});
