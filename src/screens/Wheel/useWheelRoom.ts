import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '../../styles/layout';
import {FORK_RISE} from './Wheel';

const WHEEL = {min: 248, max: 560, maxSideways: 400};
// Heights, in points. The card's is a usual one: a taller card rises over the wheel's foot.
const APP_BAR = 56;
const FOOTER = 77;
const NOTICE = 48;
const CARD_AND_ACTIONS = 182;
const DESCRIPTION = 56;
const TOP_LINE = 21;

interface Room {
  size: number;
  sideways: boolean;
  /** What the card may take beyond its usual height. */
  fitsDescription: boolean;
}

/** Worked out from the window, since measuring would hold the wheel back a frame. */
export const useWheelRoom = (withNotice: boolean): Room => {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideways = width > height;
  const inner = height - insets.top - insets.bottom - APP_BAR - TOP_LINE - FORK_RISE;
  const room = sideways
    ? Math.min(inner, WHEEL.maxSideways)
    : inner - FOOTER - CARD_AND_ACTIONS - (withNotice ? NOTICE : 0);
  const size = Math.floor(Math.min(Math.max(room, WHEEL.min), width - 2 * GUTTER, WHEEL.max));
  return {size, sideways, fitsDescription: (sideways ? inner - 420 : room - size) >= DESCRIPTION};
};
