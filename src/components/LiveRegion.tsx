import type {ReactElement} from 'react';
import {Platform, View, type ViewProps} from 'react-native';

import {useAnnouncement} from './useAnnouncement';

// On Android as well, TalkBack would say it twice.
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

interface Props extends ViewProps {
  /** What VoiceOver and TalkBack say when it changes. A browser reads the content itself. */
  says?: string;
}

export const LiveRegion = ({says, ...props}: Props): ReactElement => {
  useAnnouncement(says);
  return <View aria-live={LIVE} {...props} />;
};
