import { View } from "react-native";
import Button from "../../ui/Button";
import Notice from "../../states/Notice";
import Text from "../../ui/Text";
import Thumbnail from "../Thumbnail";

const Value = ({ field, value }) => {
  if (field.kind === "upload" && value?.startsWith("/")) return <Thumbnail url={value} />;
  return <Text>{(value != null && field.describe(value)) || field.props.noneLabel || "None"}</Text>;
};

const Side = ({ name, children }) => (
  <View accessible className="flex-1 gap-0.5 rounded-2xl bg-mist p-3">
    <Text variant="caption" tone="slate">
      {name}
    </Text>
    {children}
  </View>
);

/** Both versions of every field that either editor changed. */
const ConflictPanel = ({ fields, conflict, saveMine, keepTheirs }) => {
  const { theirs, theirNames, changes } = conflict;
  const names = Object.keys(fields).filter((name) => theirNames.includes(name) || name in changes);
  return (
    <>
      <Notice
        icon="people-outline"
        title="Someone else saved this while you had it open"
        message="Nothing has been overwritten. Saving yours replaces only what you changed."
      />
      {names.map((name) => (
        <View key={name} className="gap-1.5">
          <Text variant="label">{fields[name].label}</Text>
          <View className="flex-row gap-2">
            <Side name="Theirs">
              <Value field={fields[name]} value={theirs[name]} />
            </Side>
            <Side name="Yours">
              {name in changes ? (
                <Value field={fields[name]} value={changes[name]} />
              ) : (
                <Text tone="slate">Not changed</Text>
              )}
            </Side>
          </View>
        </View>
      ))}
      <Button label="Save my changes" onPress={saveMine} />
      <Button kind="secondary" label="Keep theirs" onPress={keepTheirs} />
    </>
  );
};

export default ConflictPanel;
