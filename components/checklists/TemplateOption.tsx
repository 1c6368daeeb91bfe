import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useIntl} from 'react-intl';
import type {ChecklistTemplate} from '../../store/checklists';
import {useTheme} from '../../theme/useTheme';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {checklistMessages, templateMessages} from './messages';
import {TEMPLATES} from './templates';

interface Props {
  template: ChecklistTemplate;
  isSelected: boolean;
  onSelect: () => void;
}

export const TemplateOption = ({template, isSelected, onSelect}: Props) => {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {icon, items} = TEMPLATES[template];
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<IconTile icon={icon} />}
      title={formatMessage(templateMessages[template])}
      subtitle={formatMessage(checklistMessages.templateItemCount, {
        count: items.length,
      })}
      trailing={
        isSelected ? (
          <CircleCheck size={24} color={colors.primary} />
        ) : (
          <Circle size={24} color={colors.textMuted} />
        )
      }
      onPress={onSelect}
    />
  );
};
