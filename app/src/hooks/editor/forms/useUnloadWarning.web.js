import { useEffect } from "react";

/** Has the browser ask before the page is closed or reloaded. */
const useUnloadWarning = (isOn) =>
  useEffect(() => {
    if (!isOn) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [isOn]);

export default useUnloadWarning;
