import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Checklist} from '../../store/checklists';
import {useTheme} from '../../theme/useTheme';
import {IconTile} from '../IconTile';
import {useNavigation} from '../navigation/useNavigation';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {checklistMessages} from './messages';
import {TEMPLATES} from './templates';
import {useChecklistProgress} from './useChecklistProgress';

/** A list's title and progress. Opens the list. */
export const ChecklistRow = ({list}: {list: Checklist}) => {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {openScreen} = useNavigation();
  const {counts, fraction, label} = useChecklistProgress(list);
  return (
    <Touchable
      aria-label={label}
      style={styles.row}
      onPress={() => openScreen('Checklist', {listId: list.id})}>
      <IconTile
        icon={TEMPLATES[list.template].icon}
        color={fraction === 1 ? 'success' : 'primary'}
      />
      <View style={styles.details}>
        <Text variant="bodyStrong">{list.title}</Text>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Text
        variant="caption"
        color="textMuted"
        align="right"
        style={styles.count}>
        {formatMessage(checklistMessages.progress, counts)}
      </Text>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  details: {flex: 1, gap: 6},
  count: {minWidth: 36},
});
