import {intl} from '../../i18n/intl';
import {LIMITS} from '../../store/limits';
import {createTextSchema} from '../forms/textSchema';
import {checklistMessages} from './messages';

export const titleSchema = createTextSchema(LIMITS.checklistTitleLength)
  .trim()
  .required(() => intl.formatMessage(checklistMessages.nameRequired));
