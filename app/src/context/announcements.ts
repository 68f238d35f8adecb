import { createStore } from './store';

export const announcement = createStore<{ text: string } | null>(null);
export const verificationPromptShown = createStore(false);

/** Shows a line in the snackbar. */
export function announce(text: string): void {
  announcement.set({ text });
}
