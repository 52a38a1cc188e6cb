import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const isAndroid = Platform.OS === 'android';
const playFeedback = isAndroid ? performAndroidHapticsAsync : impactAsync;

it('plays the light feedback that needs no permission on this system', () => {
  deviceHaptics.playLightImpact();

  expect(playFeedback).toHaveBeenCalledWith(isAndroid ? 'context-click' : 'light');
});

it('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('haptics unsupported'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(playFeedback).mockReturnValueOnce(rejection);

  deviceHaptics.playLightImpact();

  return expect(catchRejection.mock.results[0].value).resolves.toBeUndefined();
});
