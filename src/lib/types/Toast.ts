export type ToastContent = {
  message: string;
  tone: 'success' | 'warning' | 'neutral';
  onUndo?: () => void;
};

export type Toast = ToastContent & { id: number };
