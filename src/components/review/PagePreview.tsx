import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LONG_SIDE } from '@/capture/photoSizes';
import { previewPage } from '@/capture/review/previewPage';
import { Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import type { DraftPage } from '@/model/draft';
import type { Size } from '@/model/geometry';
import { radius, space, useColours } from '@/theme';

import { PageThumbnail } from './PageThumbnail';

function usePreview({ screenCopyPath, corners, rotation, filter }: DraftPage) {
  const { services } = useApp();
  const { height, scale } = useWindowDimensions();
  const longSide = Math.min(LONG_SIDE.screenCopy, Math.round(height * scale));
  const request =
    screenCopyPath && corners ? { screenCopyPath, corners, rotation, filter, longSide } : null;

  return useQuery({
    queryKey: ['pagePreview', request],
    queryFn: request ? ({ signal }) => previewPage(services, request, signal) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

interface PagePreviewProps {
  page: DraftPage;
  label: string;
  size: Size;
}

/** The real result. Until the first one is ready the thumbnail stands in, and later the last one. */
export function PagePreview({ page, label, size }: PagePreviewProps) {
  const colours = useColours();
  const { data: uri, isError, isPending, isFetching } = usePreview(page);

  if (isError || page.fault === 'unreadable') {
    return <Text colour="onStage">This page cannot be shown.</Text>;
  }

  return (
    <View style={[styles.centre, size]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          cachePolicy="none"
          contentFit="contain"
          style={size}
        />
      ) : (
        <PageThumbnail page={page} size={size} />
      )}
      {(isPending || isFetching) && (
        <View style={[styles.busy, { backgroundColor: colours.stageTile }]}>
          <ActivityIndicator aria-label="Preparing the page" color={colours.onStage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  busy: { position: 'absolute', padding: space.md, borderRadius: radius.round },
});
