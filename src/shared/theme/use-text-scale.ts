import { useWindowDimensions } from 'react-native';

/** How much the person has enlarged text: 1 by default. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
