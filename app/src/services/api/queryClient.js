import { QueryClient } from "@tanstack/react-query";

const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What was seen stays on show however old it is.
      gcTime: Infinity,
      // A paused query would be an endless spinner. A failed one runs again on reconnection.
      networkMode: "always",
      refetchOnReconnect: true,
      // Retries would stretch the 15 s timeout to a minute before anyone was told.
      retry: false,
    },
    // There are few, and the default five-minute timer would keep a finished test run alive.
    mutations: { gcTime: Infinity, networkMode: "always" },
  },
});

export default queryClient;
