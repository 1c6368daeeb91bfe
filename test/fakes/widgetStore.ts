import type {WidgetSnapshot} from '../../services/widgetStore';

export const createMemoryWidgetStore = () => {
  let storedSnapshot: WidgetSnapshot | null = null;
  return {
    writeSnapshot: async (snapshot: WidgetSnapshot) => {
      storedSnapshot = snapshot;
    },
    getSnapshot: () => storedSnapshot,
  };
};
