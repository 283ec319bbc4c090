import { createContext, use } from 'react';

import type { OpenApp } from '@/store/openApp';

export const AppContext = createContext<OpenApp | null>(null);

/** The services, the database and the stores. Read a store's state with zustand's `useStore`. */
export function useApp(): OpenApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called outside <App>.');
  return app;
}
