import { countOf } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import EditorPage from "../../components/editor/EditorPage";
import PriceListPreview from "../../components/editor/PriceListPreview";
import withDevelopment from "../../components/editor/withDevelopment";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/states/EmptyState";
import Text from "../../components/ui/Text";
import usePriceList from "../../hooks/editor/usePriceList";

const verdictOn = ({ errors, changes }) => {
  if (errors.length > 0) return "Nothing can be applied until the errors are corrected.";
  return changes.length > 0
    ? "Nothing changes until you press Apply."
    : "There is nothing to change.";
};

const Summary = ({ list: { file, preview }, choose }) => (
  <View className="gap-1 px-4 pt-2">
    <Text level={2}>{file.name}</Text>
    <Text>{verdictOn(preview)}</Text>
    <Text variant="note">
      {`Already up to date: ${countOf(preview.unchangedCount, "plot")}.`}
      {preview.ignoredColumns.length > 0 &&
        ` Columns not read: ${preview.ignoredColumns.join(", ")}.`}
    </Text>
    <Button isSmall kind="secondary" className="mt-2" label="Choose another file" {...choose} />
  </View>
);

const PriceListScreen = ({ development }) => {
  const { list, step, failure, canApply, choose, apply } = usePriceList(development.id);
  const header = list ? (
    <Summary list={list} choose={{ onPress: choose, disabled: step !== null }} />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title="Upload a spreadsheet"
      message="A CSV or Excel file with the columns Plot, Price and Status, and House type for new plots. You see every change before it is made."
      action={{ label: "Choose a file", isBusy: step === "reading", onPress: choose }}
    />
  );
  return (
    <EditorPage
      title="Price list"
      subtitle={development.name}
      action={canApply && { label: "Apply", isBusy: step === "applying", onPress: apply }}
      problem={failure}
    >
      <PriceListPreview preview={list?.preview} header={header} />
    </EditorPage>
  );
};

export default withDevelopment(PriceListScreen);
