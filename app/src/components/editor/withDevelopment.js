import { memo } from "react";
import { useEditorDevelopment, useHeldRecord } from "../../hooks/editor/useEditorData";
import EmptyState from "../states/EmptyState";
import EditorPage from "./EditorPage";
import Pending from "./Pending";

/** The `recordId` of a form that adds a record. */
export const NEW = "new";

/**
 * Shows `Screen` once the route's development is loaded, and hands it over as `development`. Given
 * the name of one of its lists, it also hands over the route's `record` from that list.
 */
const withDevelopment = (Screen, list) => {
  // The query renders again whenever another screen opens over this one.
  const Memoised = memo(Screen);
  const WithDevelopment = ({ route, navigation }) => {
    const { developmentId, recordId } = route.params;
    const query = useEditorDevelopment(developmentId);
    const development = query.error?.isRefusal ? undefined : query.data;
    const record = useHeldRecord(development?.[list], recordId);
    const isMissing = list && recordId !== NEW && !record;

    if (development && !isMissing) {
      return (
        <Memoised key={`${developmentId} ${recordId}`} {...{ development, record, navigation }} />
      );
    }
    return (
      <EditorPage title="Editor">
        {development ? (
          <EmptyState icon="trash-outline" title="Not found" message="It may have been deleted." />
        ) : (
          <Pending query={query} what="this development" />
        )}
      </EditorPage>
    );
  };
  return WithDevelopment;
};

export default withDevelopment;
