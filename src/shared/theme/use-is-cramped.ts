import { useWindowDimensions } from 'react-native';

import { useTextScale } from './use-text-scale';

const NARROWEST_ROOMY_WIDTH = 280;

/** Whether text is so large for this screen that things side by side should stack. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().width / useTextScale() < NARROWEST_ROOMY_WIDTH;
