import { useEffect, useRef } from "react";

/**
 * The web view's browser twin. A tour page keeps its own origin, which cannot read ours, and the
 * sandbox stops it opening windows or steering this one.
 */
const TourPage = ({ url, title, isOurs, onMessage, onLoad, onFail }) => {
  const frame = useRef(null);

  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    // A frame reports no failure, so its address is tried beside it. Another host's answer is
    // opaque, with a status of 0: only being unreachable shows.
    fetch(url, { method: "HEAD", mode: "no-cors", credentials: "omit", signal }).then(
      (response) => response.status >= 400 && onFail(),
      () => signal.aborted || onFail(),
    );
    const receive = ({ source, data }) => source === frame.current.contentWindow && onMessage(data);
    if (isOurs) window.addEventListener("message", receive, { signal });
    return () => leaving.abort();
  }, [url, isOurs, onMessage, onFail]);

  return (
    <iframe
      ref={frame}
      data-testid="tour-page"
      src={url}
      title={title}
      onLoad={onLoad}
      sandbox="allow-scripts allow-same-origin"
      allow="autoplay; fullscreen; accelerometer; gyroscope"
      style={{ flex: 1, width: "100%", border: 0 }}
    />
  );
};

export default TourPage;
