import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AnnotationLayer } from '@/components/annotate/AnnotationLayer';
import { Icon, StoredImage, Text } from '@/components/ui';
import { listAnnotations } from '@/db/annotations';
import type { ShownPage } from '@/db/pages';
import { useApp } from '@/hooks/useApp';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Size } from '@/model/geometry';
import { fitFrame } from '@/rules/geometry/pageView';
import { space, useColours } from '@/theme';
import { Zoomable } from './Zoomable';

function useIsMissing(path: string | null): boolean {
  const { files } = useApp().services;
  const { data } = useQuery({
    queryKey: ['isMissing', path],
    queryFn: async () => path !== null && (await files.size(path)) === null,
  });
  return data === true;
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
  page: ShownPage;
  number: number;
  stage: Size;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** One page of the pager: its image under its annotations, or why there is no image. */
export function PageView({ page, number, stage, isZoomed, onZoomChange }: PageViewProps) {
  const path = page.processedImagePath;
  const fitted = useMemo(() => fitFrame(page, stage), [page, stage]);
  const isMissing = useIsMissing(path);
  const { data: annotations = [] } = useLiveQuery(['shownAnnotations', page.id], (reader) =>
    listAnnotations(reader, page.id),
  );

  if (path === null || isMissing) {
    if (page.stage === 'toRender')
      return <NoImage busy stage={stage} text="Preparing this page…" />;
    const text = isMissing
      ? 'This page’s image is missing. You can retake it in Edit pages.'
      : 'This page could not be prepared.';
    return <NoImage stage={stage} text={text} />;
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
