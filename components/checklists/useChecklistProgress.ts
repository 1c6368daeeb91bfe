import {useIntl} from 'react-intl';
import {selectChecklistProgress} from '../../store/checklistItems';
import type {Checklist} from '../../store/checklists';
import {useAppSelector} from '../../store/hooks';
import {checklistMessages} from './messages';

/** Returns a list's counts, the fraction that is done, and a label for screen readers. */
export const useChecklistProgress = ({id, title}: Checklist) => {
  const {formatMessage} = useIntl();
  const counts = useAppSelector(state => selectChecklistProgress(state, id));
  return {
    counts,
    fraction: counts.doneCount / Math.max(1, counts.totalCount),
    label: formatMessage(checklistMessages.progressLabel, {title, ...counts}),
  };
};
