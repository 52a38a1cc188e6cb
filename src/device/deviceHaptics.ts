import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '@/lib/types/DeviceServices';

export const deviceHaptics: HapticsService = {
  playLightImpact: () => {
    // On Android, impactAsync needs the VIBRATE permission. Context_Click exists on all API levels.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : impactAsync(ImpactFeedbackStyle.Light);

    // The action that the feedback accompanies has succeeded either way.
    feedback.catch(() => undefined);
  },
};
