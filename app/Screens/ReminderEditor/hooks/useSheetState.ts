import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetState {
  isVisible: boolean;
  openSheet(): void;
  closeSheet(): void;
}

/** The visibility of a sheet or picker, which is hidden while another screen covers the editor. */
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
