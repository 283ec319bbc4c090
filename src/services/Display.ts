import type { Settings } from '@/model/settings';

export interface Display {
  /** Makes the keyboard, pickers and share sheet follow the app's appearance. */
  setTheme(theme: Settings['theme']): void;
  /** Keeps the screen out of the app switcher. On Android this also stops screenshots. */
  setPrivate(isPrivate: boolean): Promise<void>;
}
