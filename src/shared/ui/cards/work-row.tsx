import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/shared/theme';

import { MenuRow } from './menu';

/** Long enough for a frame to be drawn before work that keeps the thread busy. */
const TIME_TO_DRAW_MS = 50;

/** Says what is under way, or with null that nothing is. It resolves once that is on show. */
export type ShowStage = (stage: string | null) => Promise<void>;

interface WorkRowProps extends Omit<ComponentProps<typeof MenuRow>, 'onPress' | 'mark'> {
  /** It reports its own failures. Presses are ignored until it ends. */
  work(showStage: ShowStage): Promise<void>;
}

/** A menu row that starts work long enough to be seen. */
export function WorkRow({ work, ...line }: WorkRowProps): ReactElement {
  const { accent } = usePalette();
  const isRunning = useRef(false);
  const [stage, setStage] = useState<string | null>(null);

  const showStage: ShowStage = (text) => {
    setStage(text);
    return new Promise((resolve) => setTimeout(resolve, TIME_TO_DRAW_MS));
  };
  const start = (): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    void work(showStage).finally(() => {
      isRunning.current = false;
      setStage(null);
    });
  };

  if (stage === null) return <MenuRow {...line} onPress={start} />;
  return (
    <View aria-live="polite" className="flex-row items-center pr-4">
      <View className="flex-1">
        <MenuRow {...line} detail={stage} />
      </View>
      <ActivityIndicator aria-label={stage} color={accent} />
    </View>
  );
}
