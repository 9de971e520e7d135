import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** Adds a handler for Android's back button and returns the function that removes it. */
export type AddBackHandler = (onPress: () => void) => () => void;

/** Each route and each `FullScreenModal` provides its own, so only the topmost one is called. */
export const AddBackHandlerContext = createContext<AddBackHandler>(() => () => undefined);

/** Handles Android's back button while the caller is mounted. The latest caller takes precedence. */
export function useBackButton(onPress: () => void): void {
  const addBackHandler = useContext(AddBackHandlerContext);
  const handlePress = useEffectEvent(onPress);
  useEffect(() => addBackHandler(() => handlePress()), [addBackHandler]);
}
