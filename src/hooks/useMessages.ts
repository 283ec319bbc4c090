import { useApp } from './useApp';

export function useMessages() {
  const { notify, confirm } = useApp().messageStore.getState();
  return { notify, confirm };
}
