import {useEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {createStyles, useTheme} from '../../theme';
import Text from '../text';

// A search that ends sooner shows no indicator, which would only flicker.
const APPEARANCE_DELAY_MS = 300;

/** Dims the previous result while a slow search runs. */
export default function LoadingIndicator() {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <View style={styles.overlay}>
        <View style={styles.scrim} />
        <View style={styles.pill}>
          <ActivityIndicator aria-hidden color={colors.accentText} />
          <Text variant="subhead" weight="medium">
            Searching…
          </Text>
        </View>
      </View>
    )
  );
}

const useStyles = createStyles(({colors}) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
    opacity: 0.75,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
