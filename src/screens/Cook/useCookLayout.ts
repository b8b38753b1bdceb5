import {useWindowDimensions} from 'react-native';

const WIDE_FROM = 640;
const LOW_BELOW = 480;

export interface CookLayout {
  width: number;
  /** The step markers fit between Back and Next. */
  wide: boolean;
  /** A phone on its side, which has no height to spare. */
  low: boolean;
  /** A tablet, whose text is larger. */
  roomy: boolean;
}

export const useCookLayout = (): CookLayout => {
  const {width, height} = useWindowDimensions();
  const low = height < LOW_BELOW && width > height;
  return {width, wide: low || width >= WIDE_FROM, low, roomy: !low && width >= WIDE_FROM};
};
