import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native-paper';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {useAnnouncement} from './useAnnouncement';

type Props = TextProps<never>;

export const Heading = ({style, ...props}: Props): ReactElement => (
  <Text
    role="heading"
    aria-level={2}
    variant="titleMedium"
    style={[layout.bold, layout.shrink, style]}
    {...props}
  />
);

/** It starts large, so it grows less: "Temporizadores" must still fit the narrowest phone. */
export const Title = (props: Props): ReactElement => (
  <Heading variant="titleLarge" maxFontSizeMultiplier={1.6} {...props} />
);

export const SupportingText = ({style, ...props}: Props): ReactElement => (
  <Text
    variant="bodyMedium"
    style={[layout.shrink, {color: usePalette().onSurfaceVariant}, style]}
    {...props}
  />
);

export const ErrorText = (props: Props & {children: string}): ReactElement => {
  useAnnouncement(props.children, {atOnce: true});
  return (
    <Text
      role="alert"
      variant="bodyMedium"
      style={[layout.shrink, {color: usePalette().error}]}
      {...props}
    />
  );
};
