import { router } from 'expo-router';

import type { Allowance } from '@/rules/plans';

/** `reason` is the limit that the user ran into, which the Paywall then leads with. */
export function openPaywall(reason?: Allowance): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** Several documents are shared as one PDF, in this order. */
export function openShare(documentIds: string[]): void {
  router.navigate({ pathname: '/share', params: { ids: documentIds.join() } });
}

/** A screen that was opened by a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
