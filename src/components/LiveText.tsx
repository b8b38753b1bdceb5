import type {ReactElement} from 'react';
import type {TextProps} from 'react-native-paper';

import {SupportingText} from './Typography';
import {useAnnouncement} from './useAnnouncement';

interface Props extends Omit<TextProps<never>, 'children'> {
  children: string;
  /** It is read out as it appears, and not only when it changes. */
  atOnce?: boolean;
}

/** Supporting text that a screen reader reads out. */
export const LiveText = ({atOnce, ...props}: Props): ReactElement => {
  useAnnouncement(props.children, {atOnce});
  return <SupportingText aria-live="polite" {...props} />;
};
