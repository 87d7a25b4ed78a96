import { ukDay } from "@new-homes/domain/formats/ukTime";
import { useWatch } from "react-hook-form";
import EditorPage from "../../../components/editor/EditorPage";
import ReleasePlotFields from "../../../components/editor/fields/ReleasePlotFields";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import EmptyState from "../../../components/states/EmptyState";
import Notice from "../../../components/states/Notice";
import Button from "../../../components/ui/Button";
import Text from "../../../components/ui/Text";
import useReleaseForm from "../../../hooks/editor/forms/useReleaseForm";
import { useReach } from "../../../hooks/editor/useEditorData";
import useNow from "../../../hooks/useNow";
import { plotsAlertNotice } from "../../../services/editor/questions";
import { releaseTitle, releaseWarning } from "../../../services/editor/releases";

const ReleaseFormScreen = ({ development, record, navigation }) => {
  const now = useNow();
  const reach = useReach(development.id);
  const state = useReleaseForm(development, record, reach);
  const isNow = useWatch({ control: state.form.control, name: "isNow" });
  const warning = record && releaseWarning(record, development);
  const page = { title: record ? "Release" : "New release", subtitle: development.name };

  if (record?.state === "done") {
    const seePlots = () => navigation.navigate("Plots", { developmentId: development.id });
    return (
      <EditorPage {...page}>
        <EmptyState
          icon="checkmark-circle-outline"
          title="This release has happened"
          message={`${releaseTitle(record, now)}. ${warning}`}
          action={{ label: "See the plots", onPress: seePlots }}
        />
      </EditorPage>
    );
  }

  return (
    <FormPage {...page} state={state}>
      {Boolean(warning) && <Notice icon="alert-circle-outline" message={warning} />}
      <RecordField name="isNow" />
      {!isNow && <RecordField name="releaseAt" min={ukDay(now)} />}
      <Text tone="slate">{plotsAlertNotice(development, reach)}</Text>
      <ReleasePlotFields plots={development.plots} releaseId={record?.id} />
      {record && (
        <Button
          kind="secondary"
          className="mt-4"
          label="Cancel this release"
          isBusy={state.isCancelling}
          onPress={state.cancel}
        />
      )}
    </FormPage>
  );
};

export default withDevelopment(ReleaseFormScreen, "releases");
