import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStackNavigation } from '../navigation/routes';
import { SheetHost } from '../ui/SheetHost';
import { AddBackHandlerContext, type AddBackHandler } from '../ui/useBackButton';

/** Hosts the sheets of one stack route, and passes it the back button while it is focused. */
export function RouteLayout({ children }: { children: ReactNode }) {
  const navigation = useStackNavigation();

  const addBackHandler = useCallback<AddBackHandler>(
    (onPress) => {
      if (Platform.OS !== 'android') return () => undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!navigation.isFocused()) return false;
        onPress();
        return true;
      });
      return () => subscription.remove();
    },
    [navigation],
  );

  return (
    <AddBackHandlerContext value={addBackHandler}>
      <SheetHost>{children}</SheetHost>
    </AddBackHandlerContext>
  );
}
