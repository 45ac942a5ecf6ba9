import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {createStyleHook} from '../theme';
import {KeyboardSafeView} from './KeyboardSafeView';
import {useTopLayer} from './modal/LayerStack';

const TOAST_DURATION_MS = 5000;
const TAB_BAR_HEIGHT = 64;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`. A new message replaces the one that is showing. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside UiProvider.');
  }
  return showToast;
}

/** Draws the toast after `children`, so it is above every portal that they host. */
export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const bottom = useTopLayer()?.footerHeight ?? TAB_BAR_HEIGHT;
  const toastCount = useRef(0);
  const [toast, setToast] = useState({key: 0, message: '', isVisible: false});
  const showToast = useCallback(
    (message: string) =>
      setToast({key: ++toastCount.current, message, isVisible: true}),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={styles.overlay}>
        <KeyboardSafeView>
          <Snackbar
            key={toast.key}
            visible={toast.isVisible}
            duration={TOAST_DURATION_MS}
            elevation={0}
            onDismiss={() => setToast({...toast, isVisible: false})}
            wrapperStyle={[styles.wrapper, {bottom}]}
            style={styles.toast}>
            {toast.message}
          </Snackbar>
        </KeyboardSafeView>
      </View>
    </ToastContext>
  );
}

const useStyles = createStyleHook(({spacing, radii}) => ({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  wrapper: {alignSelf: 'center', maxWidth: 560},
  toast: {marginHorizontal: spacing.lg, borderRadius: radii.field},
}));
