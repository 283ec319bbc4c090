import { useStore } from 'zustand';

import type { Plan } from '@/rules/plans';

import { useApp } from './useApp';

export function usePlan(): Plan {
  return useStore(useApp().planStore, (state) => state.plan);
}

/** "3 of 5 scans left today", or null when scans are unlimited. */
export function useScansLeftLabel(): string | null {
  const { scansPerDay } = usePlan();
  const scansLeft = useStore(useApp().planStore, (state) => state.scansLeft);
  return Number.isFinite(scansPerDay) ? `${scansLeft} of ${scansPerDay} scans left today` : null;
}
