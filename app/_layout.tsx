import { Stack } from 'expo-router';

import { NoticeLayer } from '@/components/app/NoticeLayer';
import { QuestionDialog } from '@/components/app/QuestionDialog';
import { ScreenFailure } from '@/components/app/ScreenFailure';
import { NoticeFloorProvider, OverlayHost } from '@/components/ui';
import { useColours } from '@/theme';

export { Failure as ErrorBoundary } from '@/components/app/Failure';

export const unstable_settings = {
  // A screen that is opened by a link gets the Library behind it.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenFailure,
};

// Pushed rather than presented as native modals, which would cover OverlayHost. The back swipe is
// off, because it would fight with drawing and dragging at the screen's edge.
const FROM_BELOW = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function RootLayout() {
  const contentStyle = { backgroundColor: useColours().background };
  return (
    <NoticeFloorProvider>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="camera" options={FROM_BELOW} />
          <Stack.Screen name="review" options={{ gestureEnabled: false }} />
          <Stack.Screen name="annotate/[id]" options={FROM_BELOW} />
          <Stack.Screen name="signature" options={FROM_BELOW} />
          <Stack.Screen name="share" options={FROM_BELOW} />
          <Stack.Screen name="paywall" options={FROM_BELOW} />
        </Stack>
        <QuestionDialog />
      </OverlayHost>
      <NoticeLayer />
    </NoticeFloorProvider>
  );
}
