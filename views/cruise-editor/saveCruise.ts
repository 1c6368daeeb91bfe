import {
  createCruise,
  selectCruiseById,
  updateCruise,
} from '../../store/cruises';
import {selectShips} from '../../store/fleet';
import type {AppThunk} from '../../store/store';
import {
  convertToFields,
  getChangedFields,
  linkTypedShip,
  type CruiseFormValues,
} from './formValues';

/** Updates `cruiseId`, or creates a cruise if there is none or another device has deleted it. */
export const saveCruise =
  (
    cruiseId: string | undefined,
    initialValues: CruiseFormValues,
    values: CruiseFormValues,
  ): AppThunk =>
  (dispatch, getState) => {
    const enteredFields = convertToFields(values);
    const fields =
      values.shipName === initialValues.shipName
        ? enteredFields
        : linkTypedShip(enteredFields, selectShips(getState()));

    if (cruiseId && selectCruiseById(getState(), cruiseId)) {
      const changes = getChangedFields(convertToFields(initialValues), fields);
      dispatch(updateCruise({id: cruiseId, changes}));
    } else {
      dispatch(createCruise(fields));
    }
  };
