import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {WidgetSnapshot} from '../../services/widgetStore';
import {radii} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {messages} from './messages';
import {WidgetFace} from './WidgetFace';

/** Both widget sizes, drawn from the current entry of the snapshot. */
export const WidgetPreview = ({snapshot}: {snapshot: WidgetSnapshot}) => {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const [entry] = snapshot.timeline;
  const text = [entry.message || `${entry.figure} ${entry.unit}`, entry.title]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.homeScreen}>
      {(['medium', 'small'] as const).map(size => (
        <View
          key={size}
          accessible
          role="img"
          aria-label={formatMessage(messages[`${size}Preview`], {text})}
          style={[styles.widget, styles[size]]}>
          <WidgetFace entry={entry} size={size} widgetStyle={snapshot.style} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  homeScreen: {
    padding: 14,
    gap: 10,
    alignItems: 'center',
    borderRadius: radii.hero,
    backgroundColor: colors.fill,
  },
  widget: {borderRadius: radii.hero, overflow: 'hidden'},
  medium: {width: '100%', maxWidth: 338, height: 158},
  small: {width: 158, height: 158},
}));
