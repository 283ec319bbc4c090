import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { AppPhase, Lifecycle } from '../Lifecycle';

function toPhase(status: AppStateStatus): AppPhase {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const phoneLifecycle: Lifecycle = {
  phase: () => toPhase(AppState.currentState),

  onPhaseChange(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toPhase(status)));
    return () => subscription.remove();
  },

  onBackButton(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
