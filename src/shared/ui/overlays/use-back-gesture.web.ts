import { useEffect } from 'react';

/** In a browser, Escape does what Android's back button does. */
export function useBackGesture(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return undefined;
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onBack();
    };
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [onBack]);
}
