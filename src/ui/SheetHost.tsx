import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);

/**
 * Draws sheets above `children`, and hides `children` from screen readers meanwhile. Each native
 * modal needs its own host, because a sheet hosted further out would open behind it.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A collapsible view exists natively only while it is hidden, so each sheet would detach
            the screen's views. Android closes a Modal whose host view is detached. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
