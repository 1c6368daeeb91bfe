import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {object} from 'yup';
import {createChecklist, type ChecklistTemplate} from '../../store/checklists';
import {useAppDispatch} from '../../store/hooks';
import {Button} from '../Button';
import {ListCard} from '../Card';
import {FormSheet} from '../forms/FormSheet';
import {SheetTextField} from '../forms/SheetTextField';
import {useNavigation} from '../navigation/useNavigation';
import {checklistMessages, templateMessages} from './messages';
import {TemplateOption} from './TemplateOption';
import {TEMPLATE_NAMES, TEMPLATES} from './templates';
import {titleSchema} from './titleSchema';

const validationSchema = object({title: titleSchema});

interface Values {
  template: ChecklistTemplate;
  title: string;
}

interface Props {
  /** Null creates a standalone list. */
  cruiseId: string | null;
  onClose: () => void;
}

/** Creates a list from a template and opens it. */
export const NewChecklistSheet = ({cruiseId, onClose}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigation();
  const getDefaultTitle = (template: ChecklistTemplate) =>
    template === 'blank' ? '' : formatMessage(templateMessages[template]);

  /** Replaces the title too, unless the user has typed one. */
  const applyTemplate = (
    values: Values,
    template: ChecklistTemplate,
  ): Values => ({
    template,
    title:
      values.title === getDefaultTitle(values.template)
        ? getDefaultTitle(template)
        : values.title,
  });

  const createList = ({template, title}: Values) => {
    const itemTexts = TEMPLATES[template].items.map(item =>
      formatMessage(item),
    );
    const {payload} = dispatch(
      createChecklist({cruiseId, template, title: title.trim(), itemTexts}),
    );
    onClose();
    openScreen('Checklist', {listId: payload.id});
  };

  return (
    <FormSheet<Values>
      title={formatMessage(checklistMessages.newChecklist)}
      initialValues={{template: 'packing', title: getDefaultTitle('packing')}}
      validationSchema={validationSchema}
      onSubmit={createList}
      onClose={onClose}>
      {form => (
        <>
          <View
            role="radiogroup"
            aria-label={formatMessage(checklistMessages.template)}>
            <ListCard>
              {TEMPLATE_NAMES.map(template => (
                <TemplateOption
                  key={template}
                  template={template}
                  isSelected={template === form.values.template}
                  onSelect={() =>
                    form.setValues(values => applyTemplate(values, template))
                  }
                />
              ))}
            </ListCard>
          </View>
          <SheetTextField
            name="title"
            label={formatMessage(checklistMessages.name)}
          />
          <Button
            label={formatMessage(checklistMessages.create)}
            disabled={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      )}
    </FormSheet>
  );
};
