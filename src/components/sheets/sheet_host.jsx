import {createContext, useContext, useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

const SheetsContext = createContext(null);

export const OpenSheetContext = createContext(null);

/**
 * Returns `{showSheet, dismissSheet}`. `showSheet(Component, props)` resolves,
 * once the sheet has closed, to the value that it passed to its `close` prop.
 * While a sheet is open, a second call shows nothing and resolves to undefined.
 */
export function useSheets() {
  return useContext(SheetsContext);
}

function createOpenSheet(Component, props, onClosed) {
  const sheetRef = {current: null};
  let result;
  return {
    Component,
    props,
    sheetRef,
    close(value) {
      result ??= value;
      sheetRef.current?.hide();
    },
    handleClosed: () => onClosed(result),
  };
}

/** Shows one bottom sheet at a time above `children`. */
export default function SheetHost({children}) {
  const [sheet, setSheet] = useState(null);
  const current = useRef(null);

  const sheets = useMemo(
    () => ({
      showSheet(Component, props) {
        if (current.current) {
          return Promise.resolve(undefined);
        }
        Keyboard.dismiss();
        let openSheet;
        const closed = new Promise(resolve => {
          openSheet = createOpenSheet(Component, props, result => {
            current.current = null;
            setSheet(null);
            resolve(result);
          });
        });
        current.current = {openSheet, closed};
        setSheet(openSheet);
        return closed;
      },

      async dismissSheet() {
        current.current?.openSheet.close();
        await current.current?.closed;
      },
    }),
    [],
  );

  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet && (
        <OpenSheetContext value={sheet}>
          <sheet.Component {...sheet.props} close={sheet.close} />
        </OpenSheetContext>
      )}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
