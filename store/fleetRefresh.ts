import {baseApi} from '../api/baseApi';
import type {ListShipChangesApiArg, ShipChanges} from '../api/generated';
import {fleetRefreshed, type FleetState, selectFleetCursor} from './fleet';

/** One query for all screens, so that they share its timer and its error. */
export const {useRefreshFleetQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    refreshFleet: build.query<null, void>({
      queryFn: async (_arg, {getState, dispatch}, _options, baseQuery) => {
        const cursor = selectFleetCursor(getState() as {fleet: FleetState});
        const params: ListShipChangesApiArg = {since: cursor ?? undefined};
        const {data, error} = await baseQuery({url: '/ships/changes', params});
        if (error) {
          return {error};
        }
        dispatch(
          fleetRefreshed({...(data as ShipChanges), receivedAt: Date.now()}),
        );
        return {data: null};
      },
    }),
  }),
});
