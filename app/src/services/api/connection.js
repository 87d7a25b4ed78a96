import { onlineManager } from "@tanstack/react-query";
import createSignal from "../../utils/createSignal";

// Real requests decide whether we are online. The system's word that there is a network is only a
// reason to try one.

const changes = createSignal();
const reconnections = createSignal();
let connection = { failure: null, isStreamCurrent: false };

const change = (fields) => {
  if (Object.keys(fields).every((name) => fields[name] === connection[name])) return;
  const hasReconnected = connection.failure !== null && fields.failure === null;
  connection = { ...connection, ...fields };
  changes.emit();
  if (hasReconnected) reconnections.emit();
  onlineManager.setOnline(connection.failure === null);
};

export const getConnection = () => connection;
export const subscribeToConnection = changes.subscribe;
export const onReconnect = reconnections.subscribe;

/** Prices count as unconfirmed from now until the next successful sync. */
export const noteFailure = (error) => change({ failure: error });
export const noteSynced = () => change({ failure: null });
export const noteStream = (isStreamCurrent) => change({ isStreamCurrent });
