import { toast } from 'burnt';
import { Platform, ToastAndroid } from 'react-native';
import type { Toasts } from '../services/device-services';

export const toasts: Toasts = {
  showToast({ kind, title, message }) {
    // On Android, burnt drops `message` and never requests the long duration.
    if (Platform.OS === 'android' && message)
      ToastAndroid.show(`${title}. ${message}.`, ToastAndroid.LONG);
    else toast({ preset: kind, title, message });
  },
};
