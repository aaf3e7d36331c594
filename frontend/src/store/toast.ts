import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, action?: Toast['action']): void =>
  useToast.setState({ toast: { message, action } });

export const showFailure = (error: Error): void => showToast(error.message);

export const hideToast = (): void => useToast.setState({ toast: null });
