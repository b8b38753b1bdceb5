import {darker, flat, glow, line, vessel, wall} from '../kit';

/** A low, footed dish, which leaves room above it for a tall heap. */
export const sundaeDish = vessel('#cfe4ec', (colour) => {
  const bowl = 'M-72 -2C-70 44 -34 60 0 60S70 44 72 -2';
  const front = `${bowl}Q0 26 -72 -2Z`;
  const foot = 'M-12 58Q-4 74 -34 84Q0 98 34 84Q4 74 12 58Z';
  return {
    back: [
      glow(4, 88, 54, 9, '#2a1608', 0.4),
      wall(foot, colour),
      line(foot, darker(colour), 1),
      flat(`${bowl}Q0 -26 -72 -2Z`, colour, 0.7),
    ],
    front: [
      flat(front, colour, 0.16),
      line(front, darker(colour), 1.4),
      line('M-72 -2Q0 26 72 -2', '#ffffff', 2.4, 0.85),
      line('M-58 16Q-52 38 -32 46', '#ffffff', 4, 0.5),
    ],
    area: {x: 0, y: 29, rx: 76, ry: 31},
    clip: `${bowl}V-100H-72Z`,
  };
});
