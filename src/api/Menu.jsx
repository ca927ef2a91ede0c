import {MenuView} from '@react-native-menu/menu';
import {Platform, View} from 'react-native';
import {useTheme} from '../theme';

function toAction({title, symbol, isChecked, isDestructive}, colors) {
  return {
    id: title,
    title,
    attributes: {destructive: Boolean(isDestructive)},
    ...(isChecked !== undefined && {state: isChecked ? 'on' : 'off'}),
    ...(Platform.OS === 'ios' &&
      symbol && {
        image: symbol,
        imageColor: isDestructive ? colors.danger : colors.text,
      }),
  };
}

/**
 * A native menu on `children`. `sections` is an array of arrays of items
 * `{title, onPress, symbol, isChecked, isDestructive}`, with distinct titles.
 * A menu that opens on a tap is a button named `label`.
 */
export default function Menu({sections, label, opensOnLongPress, children}) {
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
      onPressAction={handlePressAction}>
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
