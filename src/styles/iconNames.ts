import type glyphs from '../../generated/icons.json';

/** A Material Design icon. The build cuts the font down to the names that the source quotes. */
export type IconName = keyof typeof glyphs;
