import {createSelectorCreator, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/** `createSelector` that keeps its previous result when only the rows' sync state changed. */
export const createListSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
});
