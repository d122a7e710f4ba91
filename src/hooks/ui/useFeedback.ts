import { useFeedbackStore } from '@/context/contexts';

export function useFeedback() {
  const { showToast, hideToast, showDialog } = useFeedbackStore().getState();
  return { showToast, hideToast, showDialog };
}
