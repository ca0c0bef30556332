import { useToast } from '@Hooks/useToast';
import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Does nothing while an earlier `action` is running. */
  runAction(action: () => Promise<void>): Promise<void>;
}

/** Guards an action against a double tap and shows `errorMessage` if it rejects. */
export function useExclusiveAction(errorMessage: string): ExclusiveAction {
  const { attemptOperation } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await attemptOperation(action, errorMessage);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, runAction };
}
