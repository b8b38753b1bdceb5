import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {Household} from '../../domain/settings/settings';
import {type ListName, setListed} from '../../redux/features/household/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import type {IconName} from '../../styles/iconNames';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface Props<Name extends ListName> {
  list: Name;
  item: Household[Name][number];
  label: string;
  icon: IconName;
  onChange?: () => void;
}

/** Something to rule out. Paper's chip is under 44 points and cuts its label. */
export const CheckChip = <Name extends ListName>({
  list,
  item,
  label,
  icon,
  onChange,
}: Props<Name>): ReactElement => {
  const dispatch = useAppDispatch();
  const checked = useAppSelector(({settings}) => (settings[list] as string[]).includes(item));
  const colors = usePalette();
  const ink = checked ? colors.onErrorContainer : colors.onSurface;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => {
        onChange?.();
        void dispatch(setListed(list, item, !checked));
      }}
      style={[
        styles.chip,
        checked
          ? {backgroundColor: colors.errorContainer, borderColor: colors.error}
          : {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
      ]}
    >
      <Icon name={checked ? 'cancel' : icon} color={checked ? ink : colors.primary} size={18} />
      <Text variant="labelLarge" style={[layout.shrink, {color: ink}]}>
        {label}
      </Text>
    </Touchable>
  );
};

export const CheckChips = ({children}: {children: ReactNode}): ReactElement => (
  <View style={styles.chips}>{children}</View>
);

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 14,
    paddingLeft: 10,
    paddingRight: 12,
  },
});
