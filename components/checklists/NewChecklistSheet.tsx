import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {object} from 'yup';
import {createChecklist, type ChecklistTemplate} from '../../store/checklists';
import {useAppDispatch} from '../../store/hooks';
import {Button} from '../Button';
import {ListCard} from '../Card';
import {SheetTextField} from '../forms/SheetTextField';
import {useNavigation} from '../navigation/useNavigation';
import {Sheet} from '../Sheet';
import {checklistMessages, templateMessages} from './messages';
import {TemplateOption} from './TemplateOption';
import {TEMPLATE_NAMES, TEMPLATES} from './templates';
import {titleSchema} from './titleSchema';

const validationSchema = object({title: titleSchema});

interface Props {
  /** Null creates a standalone list. */
  cruiseId: string | null;
  onClose: () => void;
}

// Rendered inside the sheet: state kept outside its portal would reach the input one commit late.
const NewChecklistForm = ({cruiseId, onClose}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigation();
  const getDefaultTitle = (template: ChecklistTemplate) =>
    template === 'blank' ? '' : formatMessage(templateMessages[template]);

  const form = useFormik<{template: ChecklistTemplate; title: string}>({
    initialValues: {template: 'packing', title: getDefaultTitle('packing')},
    validationSchema,
    onSubmit: ({template, title}) => {
      const itemTexts = TEMPLATES[template].items.map(item =>
        formatMessage(item),
      );
      const {payload} = dispatch(
        createChecklist({cruiseId, template, title: title.trim(), itemTexts}),
      );
      onClose();
      openScreen('Checklist', {listId: payload.id});
    },
  });

  const selectTemplate = (template: ChecklistTemplate) =>
    form.setValues(values => ({
      template,
      title:
        values.title === getDefaultTitle(values.template)
          ? getDefaultTitle(template)
          : values.title,
    }));

  return (
    <FormikProvider value={form}>
      <View
        role="radiogroup"
        aria-label={formatMessage(checklistMessages.template)}>
        <ListCard>
          {TEMPLATE_NAMES.map(template => (
            <TemplateOption
              key={template}
              template={template}
              isSelected={template === form.values.template}
              onSelect={() => selectTemplate(template)}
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
    </FormikProvider>
  );
};

/** Creates a list from a template and opens it. */
export const NewChecklistSheet = (props: Props) => (
  <Sheet
    title={useIntl().formatMessage(checklistMessages.newChecklist)}
    onClose={props.onClose}>
    <NewChecklistForm {...props} />
  </Sheet>
);
