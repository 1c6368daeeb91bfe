import {createAction, isFluxStandardAction} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

type EditAction<Payload = unknown> = PayloadAction<
  Payload,
  string,
  {editTimestamp: number}
>;

/** Creates the action creator of a synced edit whose payload derives from its argument. */
export const createPreparedEditAction = <Argument, Payload>(
  type: string,
  buildPayload: (argument: Argument) => Payload,
) =>
  createAction(type, (argument: Argument) => ({
    payload: buildPayload(argument),
    meta: {editTimestamp: Date.now()},
  }));

/** Creates the action creator of a synced edit whose payload is its argument. */
export const createEditAction = <Payload>(type: string) =>
  createPreparedEditAction(type, (payload: Payload) => payload);

export const isEditAction = (action: unknown): action is EditAction =>
  isFluxStandardAction(action) &&
  typeof action.meta === 'object' &&
  action.meta !== null &&
  'editTimestamp' in action.meta;
