import { useApp } from './useApp';

export function useMessages() {
  const { notify, dismissNotice, confirm } = useApp().messageStore.getState();
  return { notify, dismissNotice, confirm };
}
