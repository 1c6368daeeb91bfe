import {useIntl} from 'react-intl';
import type {ChecklistTemplate} from '../../store/checklists';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {RadioMark} from '../RadioMark';
import {checklistMessages, templateMessages} from './messages';
import {TEMPLATES} from './templates';

interface Props {
  template: ChecklistTemplate;
  isSelected: boolean;
  onSelect: () => void;
}

export const TemplateOption = ({template, isSelected, onSelect}: Props) => {
  const {formatMessage} = useIntl();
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
      mark={<RadioMark isSelected={isSelected} />}
      onPress={onSelect}
    />
  );
};
