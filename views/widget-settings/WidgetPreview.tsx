import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {
  WIDGET_STYLES,
  type WidgetSnapshot,
  type WidgetStyle,
} from '../../services/widgetStore';
import {radii} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {messages} from './messages';
import {WidgetFace} from './WidgetFace';

/** The snapshot's current entry: medium in the chosen style, and small in the other two. */
export const WidgetPreview = ({snapshot}: {snapshot: WidgetSnapshot}) => {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const [entry] = snapshot.timeline;
  const text = [entry.message || `${entry.figure} ${entry.unit}`, entry.title]
    .filter(Boolean)
    .join(', ');

  const renderWidget = (widgetStyle: WidgetStyle) => {
    const size = widgetStyle === snapshot.style ? 'medium' : 'small';
    return (
      <View
        key={widgetStyle}
        accessible
        role="img"
        aria-label={formatMessage(messages.preview, {
          style: formatMessage(messages[widgetStyle]),
          text,
        })}
        style={[styles.widget, size === 'small' && styles.small]}>
        <WidgetFace entry={entry} size={size} widgetStyle={widgetStyle} />
      </View>
    );
  };

  return (
    <View style={styles.homeScreen}>
      {renderWidget(snapshot.style)}
      <View style={styles.row}>
        {WIDGET_STYLES.filter(style => style !== snapshot.style).map(
          renderWidget,
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  homeScreen: {
    padding: 12,
    gap: 10,
    borderRadius: radii.hero,
    backgroundColor: colors.fill,
  },
  row: {flexDirection: 'row', gap: 10},
  widget: {height: 158, borderRadius: radii.hero, overflow: 'hidden'},
  small: {flex: 1},
}));
