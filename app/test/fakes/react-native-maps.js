import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

export const PROVIDER_GOOGLE = "google";

/**
 * Like the real one, it draws its children only once it is ready, and reports each move when it
 * ends. A test reads the `camera` prop of "google-map", and fires `drag` on it with a camera.
 */
const MapView = ({
  ref,
  initialCamera,
  onMapReady,
  onRegionChangeComplete,
  children,
  ...props
}) => {
  const [camera, setCamera] = useState(initialCamera);
  const [isReady, setReady] = useState(false);
  const wasGesture = useRef(false);

  const move = (isGesture) => (target) => {
    wasGesture.current = isGesture;
    setCamera((from) => ({ ...from, ...target }));
  };
  useImperativeHandle(ref, () => ({
    getCamera: async () => camera,
    setCamera: move(false),
    animateCamera: move(false),
  }));

  const report = useEffectEvent((event) =>
    event === "ready"
      ? onMapReady()
      : onRegionChangeComplete({}, { isGesture: wasGesture.current }),
  );
  /* eslint-disable react-hooks/exhaustive-deps -- an effect event is no dependency */
  useEffect(() => {
    setReady(true);
    report("ready");
  }, []);
  useEffect(() => void report("rest"), [camera]);
  /* eslint-enable react-hooks/exhaustive-deps */

  return (
    <View testID="google-map" camera={camera} onDrag={move(true)} {...props}>
      {isReady && children}
    </View>
  );
};

export const Marker = (props) => <View testID="map-marker" {...props} />;

export const Circle = (props) => <View testID="map-circle" {...props} />;

export default MapView;
