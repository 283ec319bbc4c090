import { createStore, type StoreApi } from 'zustand/vanilla';

/** A line over the screen that goes away by itself. */
export interface Notice {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MessageState {
  notice: Notice | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
  notify(text: string, action?: Notice['action']): void;
  dismissNotice(): void;
  confirm(question: Question): Promise<boolean>;
  /** Takes down the notice, and answers an open question with no. */
  dismissAll(): void;
}

export function createMessageStore(): StoreApi<MessageState> {
  return createStore<MessageState>((set, get) => ({
    notice: null,
    question: null,
    notify: (text, action) => set({ notice: { text, action } }),
    dismissNotice: () => set({ notice: null }),

    confirm(question) {
      get().question?.answer(false);
      return new Promise((resolve) => {
        function answer(confirmed: boolean): void {
          set({ question: null });
          resolve(confirmed);
        }
        set({ question: { ...question, answer } });
      });
    },

    dismissAll() {
      get().question?.answer(false);
      get().dismissNotice();
    },
  }));
}
