import { use } from "react";
import { useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { SOUTHERN_REGION } from "../../../constants/region";
import hasMap from "../../map/hasMap";
import MapCanvas from "../../map/MapCanvas";
import MapPin from "../../map/MapPin";
import PinBubble, { bubbleSize } from "../../map/PinBubble";
import FieldRow from "../form/FieldRow";
import RecordField from "../form/RecordField";
import RecordFormContext from "../form/RecordFormContext";
import PointPicker from "./PointPicker";

/** About a metre. */
const DECIMALS = 5;

const MAP = Platform.select({
  web: {
    zoom: 10,
    hint: "Tap where the development is. This map has no streets, so for an exact place type its coordinates.",
  },
  default: { zoom: 15, hint: "Zoom in, then tap where the development is." },
});

const PositionMap = () => {
  const { form, fields } = use(RecordFormContext);
  const typed = useWatch({ control: form.control, name: ["lat", "lng"] });
  const [lat, lng] = typed.map((input) => fields.lat.toValue(input) ?? NaN);
  const isPlaced = Math.abs(lat) < 85 && Math.abs(lng) <= 180;

  const place = (position) => {
    for (const name of ["lat", "lng"]) {
      const options = { shouldDirty: true, shouldValidate: true };
      form.setValue(name, position[name].toFixed(DECIMALS), options);
    }
  };

  return (
    <MapCanvas
      label="Map of the development’s position"
      fitTo={isPlaced ? [{ lat, lng }] : SOUTHERN_REGION}
      maxFitZoom={MAP.zoom}
      onPress={place}
    >
      {isPlaced && (
        <MapPin lat={lat} lng={lng} {...bubbleSize()} label="The development">
          <PinBubble icon="home" />
        </MapPin>
      )}
    </MapCanvas>
  );
};

const PositionFields = () => (
  <>
    <FieldRow>
      <RecordField name="lat" />
      <RecordField name="lng" />
    </FieldRow>
    {hasMap() && (
      <PointPicker label="Choose on the map" icon="map-outline" title="Position" hint={MAP.hint}>
        <PositionMap />
      </PointPicker>
    )}
  </>
);

export default PositionFields;
