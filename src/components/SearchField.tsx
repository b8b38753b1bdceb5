import {type ComponentType, type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {useWords} from '../i18n/useWords';
import {Icon} from './Icon';
import {IconAction} from './IconAction';

interface Props {
  label: string;
  placeholder?: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  /** A sheet has an input of its own, which moves it clear of the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

/** Paper's search bar has two buttons under 44 points, one of which does nothing. */
export const SearchField = ({
  label,
  placeholder,
  query,
  onChange,
  autoFocus,
  Input = TextInput,
}: Props): ReactElement => {
  const {t} = useWords();
  const {colors, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.primary : colors.outlineVariant;

  return (
    <View style={[styles.bar, {backgroundColor: colors.surface, borderColor}]}>
      <Icon name="magnify" color={colors.onSurfaceVariant} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={query}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxLength={120}
        style={[styles.input, {color: colors.onSurface}]}
      />
      {query !== '' && (
        <IconAction icon="close" label={t('search.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 2,
    borderRadius: 26,
    paddingLeft: 14,
    paddingRight: 2,
  },
  // The bar's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
