import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { createLiveScanner } from '@/capture/live/liveScanner';
import { useDiscardDraft } from '@/components/review/useDiscardDraft';
import { allowsBatch } from '@/rules/plans';

import { goBack } from '../navigation';
import { useApp } from '../useApp';
import { useAttempt } from '../useAttempt';
import { useMessages } from '../useMessages';
import { usePlan } from '../usePlan';
import { useProOffer } from '../useProOffer';
import { usePlacement } from './usePlacement';

export type ScanSession = ReturnType<typeof useScanSession>;

/** What one visit to the camera does to the draft, and where it leads. */
export function useScanSession() {
  const { scanStore, services } = useApp();
  const { draft, pageLimit, ...scan } = useStore(scanStore);
  const { notify } = useMessages();
  const discardDraft = useDiscardDraft();
  const attempt = useAttempt();
  const offerPro = useProOffer();
  const navigation = useNavigation();
  const placement = usePlacement();
  const mayBatch = allowsBatch(usePlan());

  const pages = draft?.pages ?? [];
  const [earlierIds] = useState(() => new Set(pages.map((page) => page.id)));
  const [isBatch, setIsBatch] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  // It outlives a restart of the camera, so that the last page is not captured again.
  const [scanner] = useState(() => createLiveScanner(services.edgeDetector));
  const hasLeft = useRef(false);
  const isRetake = placement.retake !== undefined;

  /** Once only, or a double tap would close the screen behind this one too. */
  function leave(navigate: () => void): void {
    if (!hasLeft.current) navigate();
    hasLeft.current = true;
    setIsPaused(true);
  }

  const openReview = () => leave(() => router.dismissTo('/review'));

  async function addPhoto(uri: string): Promise<void> {
    await scan.addCapture(uri, placement);
    if (!isBatch) openReview();
  }

  async function importPhotos(): Promise<void> {
    let added = 0;
    setIsPaused(true);
    await attempt(async () => (added = await scan.importPhotos(placement)));
    if (added > 0) openReview();
    else setIsPaused(false);
  }

  async function takeBack(pageId: string): Promise<void> {
    if (!(await attempt(() => scan.removePage(pageId)))) return;
    scanner.noteDropped();
    notify('Page taken back.', { label: 'Undo', onPress: () => attempt(scan.undoRemove) });
  }

  async function close(): Promise<void> {
    if (hasLeft.current) return;
    const isOverReview = navigation.getState()?.routes.some(({ name }) => name === 'review');
    setIsPaused(true);
    if (isOverReview || (await discardDraft())) leave(goBack);
    else setIsPaused(false);
  }

  return {
    scanner,
    pageCount: pages.length,
    pageLimit,
    /** The latest page of this visit. */
    lastPage: pages.filter((page) => !earlierIds.has(page.id)).at(-1),
    isFull: !isRetake && pages.length >= pageLimit,
    /** While a question or the picker is open, or the screen is on its way out. */
    isPaused,
    isRetake,
    isBatch,
    mayBatch,
    toggleBatch: () =>
      mayBatch ? setIsBatch(!isBatch) : offerPro('pagesPerScan', () => setIsBatch(true)),
    addPhoto,
    importPhotos,
    takeBack,
    openReview,
    close,
  };
}
