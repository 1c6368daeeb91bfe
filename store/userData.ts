import {createAction} from '@reduxjs/toolkit';

/** Every slice that holds the user's data resets on this action. Caches ignore it. */
export const userDataErased = createAction('userData/erased');
