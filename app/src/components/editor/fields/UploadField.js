import { use } from "react";
import { View } from "react-native";
import useUpload from "../../../hooks/editor/useUpload";
import Field from "../../form/Field";
import Button from "../../ui/Button";
import Text from "../../ui/Text";
import RecordFormContext from "../form/RecordFormContext";
import Thumbnail from "../Thumbnail";

const Progress = ({ label, share }) => {
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading: ${label}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-1 gap-1.5"
    >
      <Text variant="note">
        {share < 1 ? `Uploading, ${percent}%` : "Preparing it for buyers…"}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-hairline">
        <View className="h-full bg-leaf" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
};

/** A picture or video, uploaded as soon as it is chosen. Its value is the stored file's address. */
const UploadField = ({ label, value, onChange, error, hint, mediaTypes = ["images"] }) => {
  const { holdForUpload } = use(RecordFormContext);
  const upload = useUpload({ mediaTypes, onUploaded: onChange, holdForUpload });
  const button = (verb, onPress, kind = "secondary") => (
    <Button isSmall kind={kind} label={verb} aria-label={`${verb}: ${label}`} onPress={onPress} />
  );
  // The schema speaks of an address, which nobody types here.
  const refusal = error && (value ? error : "Choose a file.");
  return (
    <Field label={label} error={upload.failure ?? refusal} hint={hint}>
      <View className="flex-row items-center gap-3">
        <Thumbnail url={value} />
        {upload.progress === null ? (
          <View className="flex-1 flex-row flex-wrap gap-2">
            {upload.retry && button("Try again", upload.retry, "primary")}
            {button(value ? "Replace" : "Choose", upload.choose)}
            {Boolean(value) && button("Remove", () => onChange(null), "plain")}
          </View>
        ) : (
          <>
            <Progress label={label} share={upload.progress} />
            {button("Cancel", upload.cancel)}
          </>
        )}
      </View>
    </Field>
  );
};

export default UploadField;
