import {
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';

import {createRequiredContext} from '../context/createRequiredContext';
import {useServices} from '../context/ServicesContext';

interface OverlayProps {
  /** Called on Android Back and on the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

type SetLayer = (key: string, layer: OverlayProps | null) => void;

const [OverlayContext, useSetLayer] =
  createRequiredContext<SetLayer>('OverlayHost');

/**
 * Draws `children` over the nearest `OverlayHost`. React Native's `Modal` is
 * not used because iOS cannot present a second modal, a picker or the share
 * sheet while the first is being dismissed.
 */
export function Overlay({onClose, children}: OverlayProps) {
  const key = useId();
  const setLayer = useSetLayer();

  useLayoutEffect(
    () => setLayer(key, {onClose, children}),
    [setLayer, key, onClose, children],
  );
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(key, null);
  }, [setLayer, key]);

  return null;
}

interface OverlayHostProps {
  /** False while another screen covers this host, which then ignores Android Back. */
  isActive?: boolean;
  onOpenChange?: (isOpen: boolean) => void;
  children: ReactNode;
}

export function OverlayHost({
  isActive = true,
  onOpenChange,
  children,
}: OverlayHostProps) {
  const {backButton} = useServices();
  const [layersByKey, setLayersByKey] = useState(
    new Map<string, OverlayProps>(),
  );
  const layers = [...layersByKey];
  const topLayer = layers.at(-1)?.[1];

  const isOpen = layers.length > 0;

  useEffect(() => onOpenChange?.(isOpen), [onOpenChange, isOpen]);

  const setLayer = useCallback<SetLayer>((key, layer) => {
    setLayersByKey(previous => {
      const next = new Map(previous);
      if (layer) {
        next.set(key, layer);
      } else {
        next.delete(key);
      }
      return next;
    });
  }, []);

  useEffect(() => {
    if (isActive && topLayer) {
      return backButton.subscribe(() => {
        topLayer.onClose();
        return true;
      });
    }
  }, [backButton, isActive, topLayer]);

  return (
    <OverlayContext value={setLayer}>
      <View collapsable={false} aria-hidden={isOpen} style={styles.content}>
        {children}
      </View>
      {/* Always mounted, because it only learns of a keyboard that appears after it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={styles.layers}>
          {layers.map(([key, layer]) => (
            <View
              key={key}
              collapsable={false}
              aria-hidden={layer !== topLayer}
              onAccessibilityEscape={layer.onClose}
              style={StyleSheet.absoluteFill}>
              {layer.children}
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  keyboardArea: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  layers: {flex: 1, pointerEvents: 'box-none'},
});
