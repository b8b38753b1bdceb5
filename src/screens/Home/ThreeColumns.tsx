import {Children, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

/** Equal thirds, which give way to fewer columns when large text needs the room. */
export const ThreeColumns = ({children, ...props}: ViewProps): ReactElement => (
  <View style={styles.grid} {...props}>
    {Children.map(children, (child) => (
      <View style={styles.cell}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -3},
  cell: {flexGrow: 1, minWidth: '33.3%', maxWidth: '100%', padding: 3},
});
