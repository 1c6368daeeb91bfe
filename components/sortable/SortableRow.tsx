import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useContext, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {
  AccessibilityInfo,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {radii} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {CardSegment} from '../Card';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {messages} from './messages';
import {RowControlsContext} from './SortableList';

const REMOVAL_SWIPE_DISTANCE = 96;

interface Props extends PropsWithChildren {
  /** Identifies the row to screen readers. */
  name: string;
  removeLabel: string;
  onRemove: () => void;
}

/** A row of a `SortableList`. Its drag handle also offers moving and removal to screen readers. */
export const SortableRow = ({name, removeLabel, onRemove, children}: Props) => {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const controls = useContext(RowControlsContext);
  if (!controls) {
    throw new Error('SortableRow was rendered outside a SortableList.');
  }
  const {index, rowCount, isDragging, startDrag, moveTo} = controls;
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;

  const actions = [
    !isFirst && {name: 'moveUp', label: formatMessage(messages.moveUp)},
    !isLast && {name: 'moveDown', label: formatMessage(messages.moveDown)},
    {name: 'remove', label: removeLabel},
  ].filter(action => action !== false);

  const performAction = ({nativeEvent}: AccessibilityActionEvent) => {
    if (nativeEvent.actionName === 'remove') {
      onRemove();
      return;
    }
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    moveTo(toIndex);
    AccessibilityInfo.announceForAccessibility(
      formatMessage(messages.moved, {position: toIndex + 1, rowCount}),
    );
  };

  const renderRemovalPanel = () => (
    <View aria-hidden style={styles.removalPanel}>
      <Text variant="control" color="onPrimary">
        {removeLabel}
      </Text>
    </View>
  );

  return (
    // Otherwise the shadow would create the native view mid-drag, and move the touched row into it.
    <View collapsable={false} style={isDragging && styles.dragged}>
      <CardSegment
        isFirst={isFirst || isDragging}
        isLast={isLast || isDragging}>
        <Swipeable
          enabled={!isDragging}
          rightThreshold={REMOVAL_SWIPE_DISTANCE}
          overshootRight={false}
          renderRightActions={renderRemovalPanel}
          onSwipeableOpen={() => onRemove()}
          childrenContainerStyle={styles.row}>
          <View style={styles.content}>{children}</View>
          <IconButton
            icon={GripVertical}
            label={formatMessage(messages.handle, {name})}
            color="textMuted"
            size={20}
            accessibilityActions={actions}
            onAccessibilityAction={performAction}
            onPressIn={startDrag}
          />
        </Swipeable>
      </CardSegment>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  dragged: {
    borderRadius: radii.card,
    boxShadow: '0 6px 18px rgba(11, 31, 51, 0.22)',
  },
  row: {
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  content: {flex: 1},
  removalPanel: {
    flex: 1,
    paddingHorizontal: 18,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
