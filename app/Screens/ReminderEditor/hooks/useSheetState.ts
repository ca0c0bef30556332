import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetState {
  isVisible: boolean;
  openSheet(): void;
  closeSheet(): void;
}

/** `isVisible` is false while the editor is unfocused, which closes a native picker or stops a sound. */
export function useSheetState(): SheetState {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  return {
    isVisible: isOpen && isFocused,
    openSheet() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
  };
}
