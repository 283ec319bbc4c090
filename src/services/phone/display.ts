import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import type { Display } from '../Display';

const FULL_BLUR = 1;

function setBlurredInSwitcher(blurred: boolean): Promise<void> {
  if (blurred) return ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  return ScreenCapture.disableAppSwitcherProtectionAsync();
}

function setSecureWindow(secure: boolean): Promise<void> {
  if (secure) return ScreenCapture.preventScreenCaptureAsync();
  return ScreenCapture.allowScreenCaptureAsync();
}

export const phoneDisplay: Display = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setPrivate: Platform.OS === 'ios' ? setBlurredInSwitcher : setSecureWindow,
};
