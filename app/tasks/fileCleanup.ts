import {selectCruises} from '../../store/cruises';
import {addAppListener} from '../../store/listeners';
import {selectPhotoUris} from '../../store/photoFiles';
import {selectAllPhotos} from '../../store/photos';
import {deletePhotoFile} from '../../store/photoTransfers';
import {
  deleteAllSavedVoyages,
  deleteSavedVoyage,
} from '../../store/savedVoyages';
import type {AppStore, RootState} from '../../store/store';
import {userDataErased} from '../../store/userData';
import type {BackgroundTask} from '../context';

/** Only an observed removal counts: records that failed to load must not cost their files. */
const subscribeToRemovals = (
  store: AppStore,
  selectRows: (state: RootState) => readonly {id: string}[],
  listener: (id: string) => void,
) =>
  store.dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        selectRows(state) !== selectRows(previousState),
      effect: (_action, {getState, getOriginalState}) => {
        const remainingIds = new Set(selectRows(getState()).map(({id}) => id));
        selectRows(getOriginalState())
          .filter(({id}) => !remainingIds.has(id))
          .forEach(({id}) => listener(id));
      },
    }),
  );

/** Deletes the photo files, saved routes and exports of data that was deleted here or elsewhere. */
export const startFileCleanup: BackgroundTask = ({store, services}) => {
  const deleteFile = (photoId: string) =>
    store.dispatch(deletePhotoFile(photoId));
  const unsubscribeFunctions = [
    subscribeToRemovals(store, selectAllPhotos, deleteFile),
    subscribeToRemovals(store, selectCruises, cruiseId =>
      deleteSavedVoyage(services.storage, cruiseId),
    ),
    store.dispatch(
      addAppListener({
        actionCreator: userDataErased,
        effect: async () => {
          Object.keys(selectPhotoUris(store.getState())).forEach(deleteFile);
          await Promise.all([
            deleteAllSavedVoyages(services.storage),
            services.sharing.deleteSharedFiles(),
          ]);
        },
      }),
    ),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
