import {FormikProvider, useFormik} from 'formik';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import {useMemo, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, type ScrollView} from 'react-native';
import {TextField} from '../../components/forms/TextField';
import {commonMessages} from '../../components/messages';
import {useDiscardGuard} from '../../components/navigation/useDiscardGuard';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {showToast} from '../../components/toast/toast';
import {useToday} from '../../components/useToday';
import type {RouteParams} from '../../services/routes';
import {selectCruiseById} from '../../store/cruises';
import {selectShipById} from '../../store/fleet';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createCruiseSchema} from './cruiseSchema';
import {DateFields} from './DateFields';
import {DeleteCruiseButton} from './DeleteCruiseButton';
import {DestinationsField} from './DestinationsField';
import {EmbarkPortField} from './EmbarkPortField';
import {createFormValues} from './formValues';
import {messages} from './messages';
import {saveCruise} from './saveCruise';
import {ShipField} from './ShipField';

export const CruiseEditor = ({
  cruiseId,
  shipId,
}: RouteParams['CruiseEditor']) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {closeScreen} = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const today = useToday();
  const cruise = useAppSelector(state =>
    cruiseId ? selectCruiseById(state, cruiseId) : undefined,
  );
  const ship = useAppSelector(state => selectShipById(state, shipId ?? null));

  const [initialValues] = useState(() =>
    createFormValues(
      cruise ?? {shipId, shipName: ship?.name, line: ship?.line},
    ),
  );
  const form = useFormik({
    initialValues,
    validationSchema: useMemo(() => createCruiseSchema(today), [today]),
    onSubmit: values => {
      dispatch(saveCruise(cruiseId, initialValues, values));
      closeScreen();
      // The ship's screen, which is shown next, gives no sign of the new cruise.
      if (shipId) {
        showToast({text: formatMessage(messages.added)});
      }
    },
  });

  const scrollToErrors = async () => {
    const errors = await form.validateForm();
    if (
      errors.shipName ||
      errors.line ||
      errors.departDate ||
      errors.returnDate
    ) {
      scrollRef.current?.scrollTo({y: 0});
    } else if (Object.keys(errors).length > 0) {
      scrollRef.current?.scrollToEnd();
    }
  };

  const submitForm = () => {
    if (!form.isSubmitting) {
      Keyboard.dismiss();
      form.submitForm();
      scrollToErrors();
    }
  };

  const requestClose = useDiscardGuard(form.dirty);
  useTopBar({
    title: formatMessage(cruiseId ? messages.editTitle : messages.newTitle),
    leftButton: {
      label: formatMessage(commonMessages.cancel),
      onPress: requestClose,
    },
    rightButtons: [
      {
        label: formatMessage(commonMessages.save),
        isProminent: true,
        onPress: submitForm,
      },
    ],
  });

  return (
    <Screen>
      <FormikProvider value={form}>
        <ScrollContent ref={scrollRef}>
          <ShipField />
          <TextField
            name="line"
            label={formatMessage(messages.line)}
            placeholder={formatMessage(messages.optional)}
            autoCapitalize="words"
          />
          <DateFields today={today} />
          <EmbarkPortField />
          <DestinationsField />
          <TextField
            name="cabin"
            label={formatMessage(messages.cabin)}
            placeholder={formatMessage(messages.optional)}
            icon={DoorClosed}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            multiline
            name="memories"
            label={formatMessage(messages.memories)}
            placeholder={formatMessage(messages.memoriesPlaceholder)}
          />
          {cruise && <DeleteCruiseButton cruise={cruise} />}
        </ScrollContent>
      </FormikProvider>
    </Screen>
  );
};
