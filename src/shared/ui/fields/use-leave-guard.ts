import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useWording } from '@/shared/hooks';

import { askToDiscard } from '../overlays/ask-to-discard';

/** Asks before a screen with unsaved input is left. Call the result first to leave unasked. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useWording();
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (mayLeave.current || (await askToDiscard(t))) navigation.dispatch(data.action);
  });
  return () => {
    mayLeave.current = true;
  };
}
