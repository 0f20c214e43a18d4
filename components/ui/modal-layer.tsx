import { QueryClientContext } from "@tanstack/react-query";
import { type ReactElement, useContext, useId, useLayoutEffect } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { create } from "zustand";

type ModalLayerProps = {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactElement;
};

type HostedLayer = ModalLayerProps & { id: string };

/** The open layers on iOS, from bottom to top. */
const useLayerStore = create<{ layers: HostedLayer[] }>(() => ({ layers: [] }));

function upsertLayer(layer: HostedLayer): void {
  useLayerStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  }));
}

function removeLayer(layerId: string): void {
  useLayerStore.setState(({ layers }) => ({ layers: layers.filter(({ id }) => id !== layerId) }));
}

function HostedModalLayer({ label, onClose, children }: ModalLayerProps): null {
  const id = useId();
  // `ModalHost` is above the signed-in user's query provider.
  const queryClient = useContext(QueryClientContext);

  useLayoutEffect(() => {
    const content = <QueryClientContext value={queryClient}>{children}</QueryClientContext>;
    upsertLayer({ id, label, onClose, children: content });
  }, [id, label, onClose, children, queryClient]);
  useLayoutEffect(() => () => removeLayer(id), [id]);
  return null;
}

/**
 * Shows `children` above the app and above every layer that opened earlier.
 *
 * UIKit drops a presentation or dismissal that overlaps another, as when one sheet replaces another
 * or a dialog closes together with its sheet. On iOS, all layers therefore share `ModalHost`'s
 * `Modal`, where `children` receive the root's contexts and the caller's query client.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  if (Platform.OS === "ios") return <HostedModalLayer {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.label}
      onRequestClose={props.onClose}
    >
      {props.children}
    </Modal>
  );
}

/** Mounted once. Its `Modal` stays presented for as long as any layer is open. */
export function ModalHost(): ReactElement | null {
  const layers = useLayerStore((state) => state.layers);
  const topLayer = layers.at(-1);
  if (!topLayer) return null;

  return (
    <Modal transparent onRequestClose={topLayer.onClose}>
      {layers.map(({ id, label, onClose, children }) => (
        <View
          key={id}
          aria-label={label}
          aria-modal={id === topLayer.id}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      ))}
    </Modal>
  );
}
