import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {selectCruiseChecklists} from '../../store/checklists';
import {useAppSelector} from '../../store/hooks';
import {ListCard} from '../Card';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {ChecklistRow} from './ChecklistRow';
import {checklistMessages} from './messages';
import {NewChecklistSheet} from './NewChecklistSheet';

/** A card with a cruise's lists and a row that adds one. */
export const CruiseChecklists = ({cruiseId}: {cruiseId: string}) => {
  const {formatMessage} = useIntl();
  const lists = useAppSelector(state =>
    selectCruiseChecklists(state, cruiseId),
  );
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <ListCard>
        {lists.map(list => (
          <ChecklistRow key={list.id} list={list} />
        ))}
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={formatMessage(checklistMessages.newChecklist)}
          titleColor="primary"
          onPress={() => setIsCreating(true)}
        />
      </ListCard>
      {isCreating && (
        <NewChecklistSheet
          cruiseId={cruiseId}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
};
