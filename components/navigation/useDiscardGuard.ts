import {useEffect} from 'react';
import {useAppDispatch} from '../../store/hooks';
import {formEdited, formReleased} from '../../store/unsavedForms';
import {useDialogs} from '../useDialogs';
import {useBackInterceptor} from './useBackInterceptor';
import {useNavigation} from './useNavigation';

/** Asks before an edited form closes. Returns the handler for a Cancel button. */
export const useDiscardGuard = (hasChanges: boolean): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  const {confirmDiscard} = useDialogs();
  const {closeScreen} = useNavigation();

  useEffect(() => {
    if (hasChanges) {
      dispatch(formEdited());
      return () => {
        dispatch(formReleased());
      };
    }
  }, [dispatch, hasChanges]);

  const requestClose = async () => {
    if (!hasChanges || (await confirmDiscard())) {
      await closeScreen();
    }
  };
  useBackInterceptor(hasChanges, requestClose);
  return requestClose;
};
