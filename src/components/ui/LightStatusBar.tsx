import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** White status icons, for a screen whose top is blue or black in both themes. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
