import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStyles, GUTTER, radius} from '../theme';

/** A rounded surface. With `isDivided`, a line separates its children. */
export default function Card({isDivided, style, children, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {isDivided && index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {backgroundColor: colors.surface, borderRadius: radius.card},
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: GUTTER,
    backgroundColor: colors.border,
  },
}));
