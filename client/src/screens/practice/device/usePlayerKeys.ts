import { useEffect } from 'react';
import { Platform } from 'react-native';
import { practiceActions } from '../../../store/practiceSlice';
import { useEngine } from '../PracticeContext';

export const SEEK_STEP_MS = 1000;

const KEY_ACTIONS = new Map(
  Object.entries({
    ' ': practiceActions.togglePlayback(),
    ArrowLeft: practiceActions.seekBy(-SEEK_STEP_MS),
    ArrowRight: practiceActions.seekBy(SEEK_STEP_MS),
  }),
);

/** In a browser, space pauses and the arrows seek, whichever control has the focus. Enter presses that control. */
export function usePlayerKeys(): void {
  const { sendAction } = useEngine();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleKeyDown(event: KeyboardEvent): void {
      const action = KEY_ACTIONS.get(event.key);
      const isInDialog = event.target instanceof Element && event.target.closest('[aria-modal]');
      if (!action || isInDialog || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.key !== ' ' || !event.repeat) sendAction(action);
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [sendAction]);
}
