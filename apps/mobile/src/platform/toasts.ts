import { toast } from 'burnt';
import { Platform } from 'react-native';
import type { Toasts } from '../services/device-services';

export const toasts: Toasts = {
  showToast({ kind, title, message }) {
    // burnt drops `message` on Android.
    if (Platform.OS === 'android' && message)
      toast({ preset: kind, title: `${title}. ${message}.` });
    else toast({ preset: kind, title, message });
  },
};
