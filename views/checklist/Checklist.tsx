import type {RouteParams} from '../../services/routes';
import {selectChecklistById} from '../../store/checklists';
import {useAppSelector} from '../../store/hooks';
import {ChecklistContent} from './ChecklistContent';
import {MissingChecklist} from './MissingChecklist';

export const Checklist = ({listId}: RouteParams['Checklist']) => {
  const list = useAppSelector(state => selectChecklistById(state, listId));
  return list ? <ChecklistContent list={list} /> : <MissingChecklist />;
};
