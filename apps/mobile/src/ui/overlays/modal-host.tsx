import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Portal } from 'react-native-paper';
import { Column } from '../display';
import { ScreenFocusContext } from '../screen/screen-focus-context';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws dialogs and sheets above `children`, and meanwhile hides `children` from screen readers,
 * which Paper does not do on Android. A modal reads its contexts from here, not from where it is declared.
 */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <Column fills collapsable={false} aria-hidden={modalCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </SetModalCountContext>
  );
}

function CountedPortal({ children }: PropsWithChildren): ReactNode {
  const setModalCount = useContext(SetModalCountContext);
  if (!setModalCount) throw new Error('ModalPortal requires a ModalHost ancestor');
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
  return <Portal>{children}</Portal>;
}

/** Hidden while its screen is covered, so that it does not stay above a screen that a link has opened. */
export function ModalPortal({ children }: PropsWithChildren): ReactNode {
  return useContext(ScreenFocusContext) && <CountedPortal>{children}</CountedPortal>;
}
