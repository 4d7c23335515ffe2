import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** `tone` is one of Notice's: success, info or danger. */
export const showToast = (text, tone = 'success') =>
  useToastStore.setState({ toast: { text, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });
