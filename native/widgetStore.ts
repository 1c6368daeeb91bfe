import SharedGroupPreferences from 'react-native-shared-group-preferences';
import type {WidgetStore} from '../services/widgetStore';
import NativeWidgets from './specs/NativeWidgets';

// WidgetSnapshot.swift and WidgetSnapshot.kt read the snapshot under these names.
const APP_GROUP = 'group.app.wakeline';
const SNAPSHOT_KEY = 'widgetSnapshot';

export const sharedWidgetStore: WidgetStore = {
  writeSnapshot: async snapshot => {
    await SharedGroupPreferences.setItem(SNAPSHOT_KEY, snapshot, APP_GROUP, {
      // The library's default on Android is a file in external storage.
      useAndroidSharedPreferences: true,
    });
    NativeWidgets.reloadWidgets();
  },
};
