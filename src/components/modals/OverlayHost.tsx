import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Portal } from 'react-native-paper';
import { DialogProvider } from '../../contexts/DialogContext';
import { ToastProvider } from '../../contexts/ToastContext';
import { ModalBackground } from './ModalBackground';

const SheetCountContext = createContext<
  (update: (count: number) => number) => void
>(() => {});

/** Stacks the overlays: sheets above the screens, then dialogs, then the toast. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <ToastProvider>
      <DialogProvider>
        <SheetCountContext value={setSheetCount}>
          <Portal.Host>
            <ModalBackground isCovered={sheetCount > 0}>
              {children}
            </ModalBackground>
          </Portal.Host>
        </SheetCountContext>
      </DialogProvider>
    </ToastProvider>
  );
}

export function useSheetRegistration(): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}
