/** A phone has every drawing in its bundle, and so deals no wheel ahead of time. */
export const NextWheelPictures = (): null => null;
