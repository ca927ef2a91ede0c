import {MenuView} from '@react-native-menu/menu';
import {Platform, View} from 'react-native';
import {useTheme} from '../theme';

function toAction({title, symbol, isChecked, isDestructive}, colors) {
  const color = isDestructive ? colors.danger : colors.text;
  return {
    id: title,
    title,
    ...(isChecked !== undefined && {state: isChecked ? 'on' : 'off'}),
    // Android draws a destructive item in a pure red that lacks contrast.
    ...(Platform.OS === 'ios'
      ? {
          attributes: {destructive: Boolean(isDestructive)},
          image: symbol,
          imageColor: color,
        }
      : {titleColor: color}),
  };
}

/**
 * A native menu on `children`. `sections` is an array of arrays of items
 * `{title, onPress, symbol, isChecked, isDestructive}`, with distinct titles.
 * A menu that opens on a tap is a button named `label`.
 */
export default function Menu({
  sections,
  label,
  opensOnLongPress,
  onOpen,
  children,
}) {
  const {colors, scheme} = useTheme();
  const actionSections = sections.map(items =>
    items.map(item => toAction(item, colors)),
  );
  // Android ignores displayInline, and would show each section as a submenu.
  const actions =
    Platform.OS === 'ios'
      ? actionSections.map(subactions => ({
          title: '',
          displayInline: true,
          subactions,
        }))
      : actionSections.flat();

  function handlePressAction({nativeEvent}) {
    sections
      .flat()
      .find(item => item.title === nativeEvent.event)
      ?.onPress();
  }

  return (
    <MenuView
      actions={actions}
      isAnchoredToRight
      preferredMenuElementOrder="fixed"
      shouldOpenOnLongPress={Boolean(opensOnLongPress)}
      themeVariant={scheme}
      onOpenMenu={onOpen}
      onPressAction={handlePressAction}
      // On iOS the menu view is the accessibility element, and on Android its child.
      {...(Platform.OS === 'ios' &&
        label && {accessibilityRole: 'button', accessibilityLabel: label})}>
      {opensOnLongPress ? (
        children
      ) : (
        <View accessible role="button" aria-label={label}>
          {children}
        </View>
      )}
    </MenuView>
  );
}
