import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { Failure } from '@/components/app/Failure';
import type { Services } from '@/services/Services';
import type { OpenApp } from '@/store/openApp';
import { openAppOnce } from '@/store/openAppOnce';
import { FONT_FILES } from '@/theme';

const routes = require.context('../app');

void SplashScreen.preventAutoHideAsync();

type Launch = { app: OpenApp } | { error: unknown };

async function launchApp(services: Services): Promise<Launch> {
  try {
    await loadFonts({ ...FONT_FILES, ...Ionicons.font });
    return { app: await openAppOnce(services) };
  } catch (error) {
    return { error };
  }
}

export function App({ services }: { services: Services }) {
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    if (launch) SplashScreen.hide();
    else void launchApp(services).then(setLaunch);
  }, [launch, services]);

  if (!launch) return null;
  if ('error' in launch) return <Failure error={launch.error} retry={() => setLaunch(null)} />;
  return (
    <AppProviders app={launch.app}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
