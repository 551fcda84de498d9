import {useWindowDimensions} from 'react-native';

const MIN_TABLET_EDGE = 600;

export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_EDGE;
}
