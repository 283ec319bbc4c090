import { router } from 'expo-router';

/** Several documents are shared as one PDF, in this order. */
export function openShare(documentIds: string[]): void {
  router.navigate({ pathname: '/share', params: { ids: documentIds.join() } });
}
