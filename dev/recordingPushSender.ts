import type {PushContent, PushSender} from '../services/pushSender';

interface RecordedPush extends PushContent {
  cruiseId: string;
  at: Date;
}

/** Records notifications in place of showing them. One counts as delivered once its time has passed. */
export const createRecordingPushSender = ({isGranted = true} = {}) => {
  let pushes: RecordedPush[] = [];
  let permissionRequestCount = 0;

  const isDelivered = (push: RecordedPush) => push.at.getTime() <= Date.now();
  const cancelPush = async (cruiseId: string) => {
    pushes = pushes.filter(
      push => push.cruiseId !== cruiseId || isDelivered(push),
    );
  };

  const pushSender: PushSender = {
    register: async () => {
      permissionRequestCount += 1;
      return isGranted;
    },
    schedule: async (cruiseId, at, content) => {
      await cancelPush(cruiseId);
      pushes.push({cruiseId, at, ...content});
    },
    cancel: cancelPush,
    cancelAll: async () => {
      pushes = [];
    },
    openSettings: async () => {},
  };

  return {
    ...pushSender,
    getScheduled: () => pushes.filter(push => !isDelivered(push)),
    getDelivered: () => pushes.filter(isDelivered),
    getPermissionRequestCount: () => permissionRequestCount,
  };
};
