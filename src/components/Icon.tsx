import createIconSet from '@expo/vector-icons/createIconSet';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import glyphs from '../../generated/icons.json';
import font from '../../generated/icons.ttf';
import type {IconName} from '../styles/iconNames';

const Glyph = createIconSet(glyphs, 'forkspin-icons', font);

export const loadIconFont = (): Promise<void> => Glyph.loadFont();

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Always decoration: the control around it carries the name. */
export const Icon = ({name, color, size = 24}: Props): ReactElement => (
  <View aria-hidden style={{width: size, height: size}}>
    <Glyph name={name} color={color} size={size} />
  </View>
);

// Paper loads this module in place of the full icon set: see metro.config.js.
export default Icon;
