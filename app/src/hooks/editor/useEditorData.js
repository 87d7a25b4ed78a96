import { useEffect, useState } from "react";
import { onStreamEvent } from "../../services/api/eventStream";
import {
  developmentQuery,
  developmentsQuery,
  plotHistoryQuery,
  previewQuery,
  reachQuery,
} from "../../services/editor/developments";
import { refreshEditorData } from "../../services/editor/editorCache";
import useEditorQuery from "./useEditorQuery";

export const useEditorDevelopments = () => useEditorQuery(developmentsQuery());

export const useEditorDevelopment = (id) => useEditorQuery(developmentQuery(id));

export const usePreview = (id) => useEditorQuery(previewQuery(id));

/** How many people each kind of alert would reach. Empty until the server has said. */
export const useReach = (id) => useEditorQuery(reachQuery(id)).data ?? {};

export const usePlotHistory = (id) => useEditorQuery(plotHistoryQuery(id));

/** The record with that id. It outlives its deletion, so that its open form keeps what was typed. */
export const useHeldRecord = (records, id) => {
  const found = records?.find((record) => record.id === id);
  const [held, setHeld] = useState(found);
  if (found && found !== held) setHeld(found);
  return found ?? (held?.id === id ? held : undefined);
};

/** Follows colleagues' saves for as long as the caller is mounted. */
export const useEditorSession = () =>
  useEffect(() => {
    const stops = ["hello", "plots"].map((name) => onStreamEvent(name, () => refreshEditorData()));
    return () => stops.forEach((stop) => stop());
  }, []);
