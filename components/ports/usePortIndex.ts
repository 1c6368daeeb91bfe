import {createSelector} from '@reduxjs/toolkit';
import {createPortIndex} from '../../helpers/portSearch';
import {useAppSelector} from '../../store/hooks';
import {selectPorts} from '../../store/ports';

const selectPortIndex = createSelector([selectPorts], createPortIndex);

export const usePortIndex = () => useAppSelector(selectPortIndex);
