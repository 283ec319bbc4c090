import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { ColoursContext, darkColours, lightColours } from '@/theme';

/** Applies the Appearance setting to the app and to the system's parts around it. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { settingsStore, services } = useApp();
  const theme = useStore(settingsStore, (settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colours = isDark ? darkColours : lightColours;

  useEffect(() => services.display.setTheme(theme), [services, theme]);
  useEffect(() => void setBackgroundColorAsync(colours.background), [colours]);

  return (
    <ColoursContext value={colours}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColoursContext>
  );
}
