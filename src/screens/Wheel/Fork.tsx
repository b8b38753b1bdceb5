import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {WHEEL_COLORS} from '../../styles/themes';

export const FORK_SIZE = {width: 22, height: 48};

const OUTLINE =
  'M15 2c3.4 0 5.5 2.6 5.2 6.5L18.2 25c-.3 3 1 4.5 3.3 6.3C25 34 27 37 27 42v18.5' +
  'c0 3.6-4.4 3.6-4.4 0V46c0-2.4-2.1-2.4-2.1 0v15.5c0 3.6-4.4 3.6-4.4 0V46' +
  'c0-2.4-2.2-2.4-2.2 0v15.5c0 3.6-4.4 3.6-4.4 0V46c0-2.4-2.1-2.4-2.1 0' +
  'v14.5c0 3.6-4.4 3.6-4.4 0V42c0-5 2-8 5.5-10.7 2.3-1.8 3.6-3.3 3.3-6.3' +
  'L9.8 8.5C9.5 4.6 11.6 2 15 2z';

export const Fork = (): ReactElement => (
  <Svg aria-hidden {...FORK_SIZE} viewBox="0 0 30 66">
    <Path
      d={OUTLINE}
      fill={WHEEL_COLORS.peg}
      stroke={WHEEL_COLORS.ink}
      strokeWidth={1.4}
      strokeLinejoin="round"
    />
    <Circle cx={15} cy={10} r={2} fill={WHEEL_COLORS.ink} />
  </Svg>
);
