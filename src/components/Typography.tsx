import type {ComponentProps, ReactElement} from 'react';

import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {Text} from './Text';

type Props = ComponentProps<typeof Text>;

export const Heading = ({style, ...props}: Props): ReactElement => (
  <Text
    role="heading"
    aria-level={2}
    variant="titleMedium"
    style={[layout.bold, layout.shrink, style]}
    {...props}
  />
);

/** Quieter text that supports something else. */
export const Aside = ({style, ...props}: Props): ReactElement => (
  <Text
    variant="bodyMedium"
    style={[layout.shrink, {color: usePalette().onSurfaceVariant}, style]}
    {...props}
  />
);

export const ErrorText = (props: Props): ReactElement => (
  <Text
    role="alert"
    variant="bodyMedium"
    style={[layout.shrink, {color: usePalette().error}]}
    {...props}
  />
);
