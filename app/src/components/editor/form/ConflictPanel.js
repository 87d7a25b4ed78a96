import { View } from "react-native";
import Button from "../../ui/Button";
import Notice from "../../states/Notice";
import Text from "../../ui/Text";
import Thumbnail from "../Thumbnail";

const Change = ({ url, text }) =>
  url?.startsWith("/") ? <Thumbnail url={url} /> : <Text>{text}</Text>;

const Side = ({ name, changes }) => (
  <View accessible className="flex-1 gap-0.5 rounded-2xl bg-mist p-3">
    <Text variant="note">{name}</Text>
    {changes.map(({ url, text }, index) => (
      <Change key={index} url={url} text={text} />
    ))}
    {changes.length === 0 && <Text tone="slate">Not changed</Text>}
  </View>
);

/** Both versions of everything that either editor changed. */
const ConflictPanel = ({ conflict, saveMine, keepTheirs }) => {
  const { reason, theirChanges, myChanges, hasMoreToSave } = conflict;
  const labels = new Map([...theirChanges, ...myChanges].map(({ key, label }) => [key, label]));
  return (
    <>
      <Notice
        icon="people-outline"
        title={reason ?? "Someone else saved this while you had it open"}
        message={
          hasMoreToSave
            ? "Nothing has been overwritten. Saving yours replaces only what you changed."
            : "Theirs was saved first, so yours was not."
        }
      />
      {[...labels].map(([key, label]) => (
        <View key={key} className="gap-1.5">
          <Text variant="label">{label}</Text>
          <View className="flex-row gap-2">
            <Side name="Theirs" changes={theirChanges.filter((change) => change.key === key)} />
            <Side name="Yours" changes={myChanges.filter((change) => change.key === key)} />
          </View>
        </View>
      ))}
      {hasMoreToSave && <Button label="Save my changes" onPress={saveMine} />}
      <Button kind="secondary" label="Keep theirs" onPress={keepTheirs} />
    </>
  );
};

export default ConflictPanel;
