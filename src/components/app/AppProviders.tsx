import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext } from '@/hooks/useApp';
import type { OpenApp } from '@/store/openApp';

import { AppTheme } from './AppTheme';

export function AppProviders({ app, children }: { app: OpenApp; children: ReactNode }) {
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.queryClient}>
        <AppTheme>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </AppTheme>
      </QueryClientProvider>
    </AppContext>
  );
}
