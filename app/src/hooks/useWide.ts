import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** Whether there is room for panes side by side. */
export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
