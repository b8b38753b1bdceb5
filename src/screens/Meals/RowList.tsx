import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';

import type {RowListProps} from './rowListProps';

// Keeping the position would hide a newly logged meal above the top.
const FOLLOW_TOP = {disabled: true};

export const RowList = <Item,>({firstRows, ...props}: RowListProps<Item>): ReactElement => (
  <FlashList
    overrideProps={{initialDrawBatchSize: firstRows}}
    maintainVisibleContentPosition={FOLLOW_TOP}
    {...props}
  />
);
