import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Platform, View } from "react-native";

export const PROVIDER_GOOGLE = "google";

/** The real `getCamera` rejects while there is no native map to ask, which a test can imitate. */
export const readCamera = jest.fn(async (camera) => camera);

const TapMarker = createContext(null);

/**
 * Like the real one, it draws its children only once it is ready, and reports each move when it
 * ends. A test reads the `camera` prop of "google-map", and fires `drag` on it with a camera.
 */
const MapView = ({
  ref,
  initialCamera,
  onMapReady,
  onRegionChangeComplete,
  onMarkerPress,
  moveOnMarkerPress = true,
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
    getCamera: () => readCamera(camera),
    setCamera: move(false),
    animateCamera: move(false),
  }));

  const tapMarker = ({ coordinate, onPress }) => {
    // Only Android reads moveOnMarkerPress. The map starts to move before the app hears of the tap.
    if (moveOnMarkerPress || Platform.OS === "ios") move(false)({ center: coordinate });
    onPress?.();
    onMarkerPress?.();
  };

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
      <TapMarker value={tapMarker}>{isReady && children}</TapMarker>
    </View>
  );
};

/** Google's marker takes no accessibility props: a screen reader reads its title. */
export const Marker = (props) => {
  const tap = use(TapMarker);
  return (
    <View
      testID="map-marker"
      accessibilityLabel={props.title}
      tracksViewChanges={props.tracksViewChanges}
      onPress={() => tap(props)}
    >
      {props.children}
    </View>
  );
};

export const Circle = (props) => <View testID="map-circle" {...props} />;

export default MapView;
