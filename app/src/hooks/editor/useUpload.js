import { useEffect, useRef, useState } from "react";
import { pickMedia } from "../../services/editor/pickFile";
import { uploadMedia } from "../../services/editor/uploads";

/** Picks a file and uploads it. `progress` runs from 0 to 1, and is null when there is no upload. */
const useUpload = ({ mediaTypes, onUploaded, holdForUpload }) => {
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  /** A file that did not get through for want of a connection or a session. */
  const [unsent, setUnsent] = useState(null);
  const request = useRef(null);

  // A floor's place in the form can change while its plan is on the way.
  const deliver = useRef(onUploaded);
  useEffect(() => {
    deliver.current = onUploaded;
  });

  const cancel = () => request.current?.abort();
  useEffect(() => cancel, []);

  const send = async (getFile) => {
    request.current = new AbortController();
    const { signal } = request.current;
    let file, release;
    try {
      file = await getFile();
      if (!file) return;
      release = holdForUpload();
      setFailure(null);
      setUnsent(null);
      setProgress(0);
      const onProgress = (share) => setProgress((before) => (before === null ? null : share));
      deliver.current(await uploadMedia(file, { onProgress, signal }));
    } catch (error) {
      if (signal.aborted) return;
      setFailure(error.message);
      setUnsent(error.isUnreachable || error.status === 401 ? file : null);
    } finally {
      release?.();
      setProgress(null);
    }
  };

  return {
    progress,
    failure,
    cancel,
    choose: () => send(() => pickMedia(mediaTypes)),
    retry: unsent && (() => send(() => unsent)),
  };
};

export default useUpload;
