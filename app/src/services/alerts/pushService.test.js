import { waitFor } from "@testing-library/react-native";
import { optedInPhone, untilListening } from "../../../test/alerts/alertHelpers";
import { createLocalPushService } from "../../../test/alerts/createLocalPushService";
import { launchServices, startServer } from "../../../test/launchApp";

// Each version gives its `service`, and ways to `send` an alert, `tap` one and `refuse` permission.
const VERSIONS = {
  local: async () => {
    const local = createLocalPushService();
    let count = 0;
    const send = async (name) => {
      const developmentId = `development-${++count}`;
      local.fire({ id: `alert-${count}`, developmentId, title: `New development: ${name}` });
      return developmentId;
    };
    return { ...local, send };
  },
  real: async () => {
    const server = await startServer();
    const { buyer, device, centre } = await optedInPhone(server, { permission: "undetermined" });
    const app = await launchServices(server, { device, signedInAs: buyer });
    const send = async (name) => {
      await untilListening(app);
      return (await server.make.development({ name })).id;
    };
    return {
      service: app.require("services/alerts/pushService").default,
      send,
      tap: ({ title }) => centre.tap(title),
      refuse: () => (centre.answer = "denied"),
    };
  },
};

describe.each(Object.keys(VERSIONS))("the %s PushService", (name) => {
  let version, service, stops;
  beforeEach(async () => {
    version = await VERSIONS[name]();
    ({ service } = version);
    stops = [];
  });
  afterEach(() => stops.forEach((stop) => stop()));

  const listen = (method) => {
    const handler = jest.fn();
    stops.push(service[method](handler));
    return handler;
  };
  const receiveOne = async (developmentName) => {
    await service.requestPermission();
    const received = listen("onReceive");
    const developmentId = await version.send(developmentName);
    await waitFor(() => expect(received).toHaveBeenCalled());
    return { received, developmentId, notice: received.mock.calls[0][0] };
  };

  test("has exactly the four methods", () => {
    expect(Object.keys(service)).toEqual(["requestPermission", "getToken", "onReceive", "onOpen"]);
  });

  test("reports a granted permission", async () => {
    expect(await service.requestPermission()).toBe("granted");
  });

  test("reports a refused permission", async () => {
    version.refuse();
    expect(await service.requestPermission()).toBe("denied");
  });

  test("gives one long token, however often it is asked", async () => {
    const [first, second] = await Promise.all([service.getToken(), service.getToken()]);
    expect(first).toMatch(/^\S{32,}$/);
    expect([second, await service.getToken()]).toEqual([first, first]);
  });

  test("hands an alert to onReceive once, until it is unsubscribed", async () => {
    const { received, developmentId, notice } = await receiveOne("Larkfield Rise");
    expect(notice).toMatchObject({ developmentId, title: "New development: Larkfield Rise" });
    stops.pop()();
    await receiveOne("Withy Meadows");
    expect(received).toHaveBeenCalledTimes(1);
  });

  test("hands a tap to onOpen", async () => {
    const opened = listen("onOpen");
    const { developmentId, notice } = await receiveOne("Larkfield Rise");
    expect(opened).not.toHaveBeenCalled();
    version.tap(notice);
    expect(opened.mock.calls).toEqual([[expect.objectContaining({ developmentId })]]);
  });

  test("keeps a tap that came before any listener for the first one alone", async () => {
    const { developmentId, notice } = await receiveOne("Larkfield Rise");
    version.tap(notice);
    expect(listen("onOpen").mock.calls).toEqual([[expect.objectContaining({ developmentId })]]);
    stops.pop()();
    expect(listen("onOpen")).not.toHaveBeenCalled();
  });
});
