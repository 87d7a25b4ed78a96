import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useLayoutEffect, useState } from "react";
import { Provider } from "react-redux";
import store from "../redux/store";
import queryClient from "../services/api/queryClient";
import { restoreDevice, startServices } from "../services/startServices";

// Begun on import, so that storage is read while fonts load.
const restoring = restoreDevice();

/** Shows its children once the device's data is read, so their first frame has it. */
const DataProvider = ({ children }) => {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoring.then(() => setIsRestored(true));
  }, []);

  // A layout effect, so that services are running before any screen's first request.
  useLayoutEffect(() => (isRestored ? startServices() : undefined), [isRestored]);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>
    </Provider>
  );
};

export default DataProvider;
