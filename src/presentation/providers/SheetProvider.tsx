import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetFrame, type Sheet } from '../components/SheetFrame';

interface SheetHost {
  /** Opens the sheet, or replaces its content when it is open. */
  showSheet: (sheet: Sheet) => void;
  closeSheet: (id: string) => void;
}

export const SheetHostContext = createContext<SheetHost | undefined>(undefined);

/**
 * Draws every sheet above the navigator. Native modals are not used, because iOS presents only one
 * at a time, and a certificate warning or a second-factor request can appear over an open sheet.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<Sheet[]>([]);

  const host = useMemo<SheetHost>(
    () => ({
      showSheet: sheet =>
        setSheets(current =>
          current.some(({ id }) => id === sheet.id)
            ? current.map(other => (other.id === sheet.id ? sheet : other))
            : [...current, sheet],
        ),
      closeSheet: id =>
        setSheets(current =>
          current.map(sheet => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
        ),
    }),
    [],
  );
  const topSheet = sheets.filter(sheet => !sheet.isClosing).at(-1);

  return (
    <SheetHostContext value={host}>
      {/* On a collapsable view, each change of `aria-hidden` would detach the native screens. */}
      <View collapsable={false} style={styles.content} aria-hidden={topSheet !== undefined}>
        {children}
      </View>
      {sheets.map(sheet => (
        <SheetFrame
          key={sheet.id}
          sheet={sheet}
          isTopmost={sheet === topSheet}
          onHidden={() => setSheets(current => current.filter(({ id }) => id !== sheet.id))}
        />
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
