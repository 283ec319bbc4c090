import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AnnotationLayer } from '@/components/annotate/AnnotationLayer';
import { Icon, StoredImage, Text } from '@/components/ui';
import { listAnnotations } from '@/db/annotations';
import type { ShownPage } from '@/db/pages';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Size } from '@/model/geometry';
import { fitFrame } from '@/rules/geometry/pageView';
import { space, useColours } from '@/theme';

import { Zoomable } from './Zoomable';

/** Whether the page's image is gone from the disk. If so, it is made again from the photo. */
function useIsImageLost(documentId: string, path: string | null): boolean {
  const { services, processingStore } = useApp();
  const attempt = useAttempt();
  const { data: isLost = false } = useQuery({
    queryKey: ['isImageLost', path],
    queryFn: async () => path !== null && !(await services.files.size(path)),
  });

  useEffect(() => {
    if (isLost) void attempt(() => processingStore.getState().redoLostImages(documentId));
  }, [isLost, attempt, processingStore, documentId]);

  return isLost;
}

function NoImage({ stage, text, busy }: { stage: Size; text: string; busy?: boolean }) {
  const { onStage } = useColours();
  return (
    <View style={[styles.centre, stage]}>
      {busy ? (
        <ActivityIndicator size="large" color={onStage} />
      ) : (
        <Icon name="image-outline" size={48} colour="onStage" />
      )}
      <Text colour="onStage" centred inBar>
        {text}
      </Text>
    </View>
  );
}

interface PageViewProps {
  documentId: string;
  page: ShownPage;
  number: number;
  stage: Size;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** One page of the pager: its image under its annotations, or why there is no image. */
export function PageView({
  documentId,
  page,
  number,
  stage,
  isZoomed,
  onZoomChange,
}: PageViewProps) {
  const path = page.processedImagePath;
  const fitted = useMemo(() => fitFrame(page, stage), [page, stage]);
  const isLost = useIsImageLost(documentId, path);
  const { data: annotations = [] } = useLiveQuery(['shownAnnotations', page.id], (reader) =>
    listAnnotations(reader, page.id),
  );

  if (isLost || (path === null && page.stage === 'toRender')) {
    return <NoImage busy stage={stage} text="Preparing this page…" />;
  }
  if (path === null) {
    return (
      <NoImage
        stage={stage}
        text="This page could not be prepared. Tap Retry, or retake it in Edit pages."
      />
    );
  }

  const size = { width: fitted.width, height: fitted.height };
  return (
    <Zoomable stage={stage} fitted={fitted} isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <StoredImage
        path={path}
        alt={`Scan of page ${number}`}
        allowDownscaling={false}
        style={size}
      />
      <AnnotationLayer annotations={annotations} size={size} />
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
});
