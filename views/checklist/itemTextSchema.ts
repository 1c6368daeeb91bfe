import {createTextSchema} from '../../components/forms/textSchema';
import {LIMITS} from '../../store/limits';

export const itemTextSchema = createTextSchema(
  LIMITS.checklistItemTextLength,
).trim();
