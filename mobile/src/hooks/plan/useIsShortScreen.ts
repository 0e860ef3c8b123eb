import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIZE_HEIGHT = 720;

/** True where Home's full sheet would leave the map too little room. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
