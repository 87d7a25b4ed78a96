import createSignal from "../../src/utils/createSignal";

/**
 * A PushService with no server and no system behind it. `fire(notice)` delivers a notification,
 * `tap(notice)` opens one, and `refuse()` makes the permission question answer "denied".
 */
export const createLocalPushService = () => {
  const [received, opened] = [createSignal(), createSignal()];
  let answer = "granted";
  let isListening = false;
  let launchingTap = null;

  const service = {
    requestPermission: async () => answer,
    getToken: async () => "fake-push-token-for-tests-0123456789",
    onReceive: received.subscribe,
    onOpen: (handler) => {
      if (launchingTap) handler(launchingTap);
      [isListening, launchingTap] = [true, null];
      const unsubscribe = opened.subscribe(handler);
      return () => {
        isListening = false;
        unsubscribe();
      };
    },
  };

  return {
    service,
    fire: received.emit,
    tap: (notice) => (isListening ? opened.emit(notice) : (launchingTap = notice)),
    refuse: () => (answer = "denied"),
  };
};
