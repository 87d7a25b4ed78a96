import { ukDay } from "@new-homes/domain/formats/ukTime";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import withDevelopment from "../../../components/editor/withDevelopment";
import { useReleaseTimeForm } from "../../../hooks/editor/useRelease";
import useNow from "../../../hooks/useNow";
import { alertNotice } from "../../../services/editor/questions";

const ReleaseTimeFormScreen = ({ development }) => (
  <FormPage
    title="Release time"
    subtitle={development.name}
    state={useReleaseTimeForm(development)}
  >
    <RecordField name="publishAt" min={ukDay(useNow())} hint={alertNotice(development)} />
  </FormPage>
);

export default withDevelopment(ReleaseTimeFormScreen);
