import { ukDay } from "@new-homes/domain/formats/ukTime";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import { useReach } from "../../../hooks/editor/useEditorData";
import { useReleaseTimeForm } from "../../../hooks/editor/useRelease";
import useNow from "../../../hooks/useNow";
import { alertNotice } from "../../../services/editor/questions";

const ReleaseTimeFormScreen = ({ development }) => {
  const reach = useReach(development.id);
  return (
    <FormPage
      title="Release time"
      subtitle={development.name}
      state={useReleaseTimeForm(development, reach)}
    >
      <RecordField name="publishAt" min={ukDay(useNow())} hint={alertNotice(development, reach)} />
    </FormPage>
  );
};

export default withDevelopment(ReleaseTimeFormScreen);
