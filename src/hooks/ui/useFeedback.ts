import { useFeedbackStore } from '@/context/contexts';

export function useFeedback() {
  const { showToast, showDialog } = useFeedbackStore().getState();
  return { showToast, showDialog };
}
