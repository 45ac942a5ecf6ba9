import {
  createContext,
  useContext,
  useLayoutEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';

/** An open sheet, dialog or modal. */
interface Layer {
  id: string;
  /** In dp, without the bottom inset. A toast sits above it. */
  footerHeight: number;
}

const TopLayerContext = createContext<Layer | undefined>(undefined);
const SetLayersContext = createContext<Dispatch<
  SetStateAction<Layer[]>
> | null>(null);

export function LayerStackProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  return (
    <SetLayersContext value={setLayers}>
      <TopLayerContext value={layers[layers.length - 1]}>
        {children}
      </TopLayerContext>
    </SetLayersContext>
  );
}

export function useTopLayer(): Layer | undefined {
  return useContext(TopLayerContext);
}

/** Keeps the caller on the stack while it is mounted. */
export function useLayer(footerHeight: number): {isTopLayer: boolean} {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) {
    throw new Error('Sheets, dialogs and modals must be inside UiProvider.');
  }

  useLayoutEffect(() => {
    setLayers(layers => [...layers, {id, footerHeight: 0}]);
    return () => setLayers(layers => layers.filter(layer => layer.id !== id));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    setLayers(layers =>
      layers.map(layer => (layer.id === id ? {id, footerHeight} : layer)),
    );
  }, [id, footerHeight, setLayers]);

  return {isTopLayer: useTopLayer()?.id === id};
}

/** The screens. Hidden from screen readers while any layer is open. */
export function BaseLayer({children}: PropsWithChildren): ReactElement {
  const isCovered = useTopLayer() !== undefined;
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
