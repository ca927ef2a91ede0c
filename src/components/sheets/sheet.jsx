import {useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {createStyles, GUTTER, radius, useTheme} from '../../theme';
import {useBackHandler} from '../hooks/use_back_handler';
import Text from '../text';
import {OpenSheetContext} from './sheet_host';

const SHEET_MAX_WIDTH = 560;

// A rising sheet ignores taps, so that the second tap of a double tap neither
// dismisses it nor lands on its confirm button.
const OPENING_DURATION_MS = 300;

/**
 * The frame of a component shown with `showSheet`. `children` scroll; `header`
 * and `footer` stay in view. `label` names a sheet that has no `title`.
 */
export default function Sheet({
  title,
  detail,
  label,
  header,
  footer,
  children,
}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const {sheetRef, close, handleClosed} = useContext(OpenSheetContext);

  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    sheetRef.current.show();
    const timer = setTimeout(() => setIsOpening(false), OPENING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sheetRef]);
  // The library adds a back handler on each layout and removes only the last, so
  // it is patched to add none when closeOnPressBack is false.
  useBackHandler(true, close);

  return (
    <ActionSheet
      ref={sheetRef}
      // A native modal would block the pickers and share sheets opened after it.
      isModal={false}
      gestureEnabled
      closeOnPressBack={false}
      closeOnTouchBackdrop={!isOpening}
      disableElevation
      defaultOverlayOpacity={isDark ? 0.7 : 0.45}
      backdropProps={{role: 'button', 'aria-label': 'Close'}}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      onClose={handleClosed}>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        collapsable={false}
        aria-label={label ?? title}
        onAccessibilityEscape={() => close()}
        style={styles.dialog}>
        {title && (
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            {detail && (
              <Text variant="subhead" color="secondaryText">
                {detail}
              </Text>
            )}
          </View>
        )}
        {header && <View style={styles.section}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
        {footer && <View style={styles.section}>{footer}</View>}
        {isOpening && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </ActionSheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    maxWidth: SHEET_MAX_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  indicator: {
    width: 36,
    height: 5,
    marginTop: 8,
    backgroundColor: colors.secondaryText,
    opacity: 0.35,
  },
  dialog: {flexShrink: 1, gap: 12, paddingTop: 8, paddingBottom: GUTTER},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER + 4,
  },
  title: {flex: 1},
  scroll: {flexGrow: 0},
  section: {gap: 8, paddingHorizontal: GUTTER},
}));
