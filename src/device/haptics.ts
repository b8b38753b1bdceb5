import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';

/** Ticks closer together than this blur into a buzz. */
const MIN_TICK_GAP_MS = 70;

let lastTickAt = 0;

// A device without haptics rejects, and every haptic has a visible twin.
const impact = (style: ImpactFeedbackStyle): void => {
  impactAsync(style).catch(() => undefined);
};

export const sliceTick = (): void => {
  if (Math.abs(Date.now() - lastTickAt) < MIN_TICK_GAP_MS) return;
  lastTickAt = Date.now();
  impact(ImpactFeedbackStyle.Light);
};

export const landingTick = (): void => impact(ImpactFeedbackStyle.Heavy);
