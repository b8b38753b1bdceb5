import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../components/Icon';
import {useLiftsMessages} from '../components/messageLift';
import {Touchable} from '../components/Touchable';
import {useWords} from '../i18n/useWords';
import {MAX_COLUMN_WIDTH} from '../styles/layout';
import {usePalette} from '../styles/themes';

const TABS = [
  {route: 'Home', label: 'home.tab', icon: 'home-outline', activeIcon: 'home'},
  {route: 'Meals', label: 'meals.title', icon: 'notebook-outline', activeIcon: 'notebook'},
  {route: 'Vibe', label: 'taste.title', icon: 'chart-box-outline', activeIcon: 'chart-box'},
  {route: 'Settings', label: 'settings.title', icon: 'cog-outline', activeIcon: 'cog'},
] as const;

/** Material 3's navigation bar, which here grows with the text in place of cutting it. */
export const TabBar = ({state, navigation, insets}: BottomTabBarProps): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const {width, height} = useWindowDimensions();
  const liftMessages = useLiftsMessages();
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="navigation" style={[safeArea, {backgroundColor: colors.elevation.level2}]}>
      <View role="tablist" onLayout={liftMessages} style={styles.tabs}>
        {TABS.map(({route, label, icon, activeIcon}) => {
          const active = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(route)}
              style={width > height ? styles.sidewaysTab : styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  {backgroundColor: active ? colors.primaryContainer : colors.elevation.level2},
                ]}
              >
                <Icon
                  name={active ? activeIcon : icon}
                  color={active ? colors.onPrimaryContainer : colors.onSurfaceVariant}
                />
              </View>
              <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={styles.label}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center'},
  tab: {flex: 1, justifyContent: 'flex-start', gap: 2, paddingTop: 8, paddingBottom: 6},
  sidewaysTab: {flex: 1, flexDirection: 'row', gap: 4},
  pill: {paddingHorizontal: 18, paddingVertical: 3, borderRadius: 15},
  label: {maxWidth: '100%', flexShrink: 1, textAlign: 'center', letterSpacing: 0.2},
});
