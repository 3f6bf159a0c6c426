import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/shared/theme';

interface FieldPairProps {
  children: [ReactNode, ReactNode];
  /** Which of the two takes three fifths of the row. */
  wider: 0 | 1;
  ref?: Ref<View>;
}

/** Side by side, or one above the other where text is large. */
export function FieldPair({ children, wider, ref }: FieldPairProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View ref={ref} collapsable={false} className={isCramped ? 'gap-4' : 'flex-row gap-2'}>
      {children.map((field, index) => (
        <View key={index} style={isCramped ? undefined : { flex: index === wider ? 3 : 2 }}>
          {field}
        </View>
      ))}
    </View>
  );
}
