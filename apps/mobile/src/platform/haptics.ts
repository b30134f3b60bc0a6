import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';
import type { Haptics } from '../services/device-services';

export const haptics: Haptics = {
  confirmWrite: () => void impactAsync(ImpactFeedbackStyle.Light),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
  // A haptic is too faint for a phone that is not in the hand.
  signalTimerEnd: () => Vibration.vibrate(),
};
