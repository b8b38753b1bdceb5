import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {useWheelColors} from '../../styles/themes';
import {FACE_RADIUS} from './sizes';

// Drawn on a grid from −100 to 100, with the hub at the origin.
const FACE = FACE_RADIUS * 100;
const PEG_ORBIT = (FACE + 100) / 2;

/** `position` is in slices, clockwise from the top. */
const pointAt = (position: number, sliceCount: number, radius: number): string => {
  const angle = (position / sliceCount) * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
};

export const wedge = (index: number, sliceCount: number): string =>
  `M0 0L${pointAt(index - 0.5, sliceCount, FACE)}A${FACE} ${FACE} 0 0 1 ${pointAt(index + 0.5, sliceCount, FACE)}Z`;

interface Props {
  size: number;
  sliceCount: number;
  winner: number | null;
}

export const WheelFace = ({size, sliceCount, winner}: Props): ReactElement => {
  const {slices, ground, rim, chosen, peg, hub} = useWheelColors();
  const colors = slices.slice(0, sliceCount);
  // A round cap on a line of no length is a dot.
  const pegs = colors
    .map((_, index) => `M${pointAt(index + 0.5, sliceCount, PEG_ORBIT)}h0.01`)
    .join('');

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={PEG_ORBIT} fill={ground} stroke={rim} strokeWidth={100 - FACE} />
      {colors.map((color, index) => (
        <Path
          key={color}
          d={wedge(index, sliceCount)}
          fill={color}
          fillOpacity={winner === null || winner === index ? 1 : 0.5}
          stroke={ground}
          strokeWidth={0.8}
        />
      ))}
      {winner !== null && (
        <Path
          d={wedge(winner, sliceCount)}
          fill="none"
          stroke={chosen}
          strokeWidth={2.4}
          strokeLinejoin="round"
        />
      )}
      <Path d={pegs} stroke={peg} strokeWidth={3} strokeLinecap="round" />
      <Circle r={11} fill={rim} stroke={ground} strokeWidth={2.5} />
      <Circle r={3.5} fill={hub} />
    </Svg>
  );
};
