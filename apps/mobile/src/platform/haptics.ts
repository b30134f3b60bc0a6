import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../services/device-services';

export const haptics: Haptics = {
  confirmWrite: () => void impactAsync(ImpactFeedbackStyle.Light),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
};
