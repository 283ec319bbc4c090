import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Imported only when needed, since each platform fails on the other's libraries.
async function loadServices() {
  if (Platform.OS !== 'web') {
    const { createDevPhoneServices } = await import('./phone');
    return createDevPhoneServices();
  }
  // CanvasKit must be there before anything imports Skia.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  const { createBrowserServices } = await import('./browser/browserServices');
  return createBrowserServices();
}

const DevApp = lazy(async () => {
  const services = await loadServices();
  const { AppWithControls } = await import('./controls/AppWithControls');
  return { default: () => <AppWithControls services={services} /> };
});

registerRootComponent(() => <DevApp />);
