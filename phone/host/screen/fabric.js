// The native half of React Native's renderer. React commits immutable *nodes*. All the clones of a
// node share one *view*, and each layout gives that view a new *box*.
import sharp from "sharp";
import { layOut } from "./layout.js";

export const MAP_VIEW = /RNMaps(Google)?MapView/;
const SOON_MS = 30;

export const createFabric = ({ js, meter, report, screen, network, device }) => {
  const nodes = new WeakMap();
  const views = new Map();
  const layoutListeners = new Set();
  const counts = { commits: 0, viewUpdates: 0 };
  let [roots, boxes] = [[], []];
  let dispatch, layoutTimer;

  const emit = (view, type, fields = {}) => {
    const event = js.copy({ ...fields, target: view.tag });
    js.enter(`event ${type}`, () => dispatch(view.instance, type, event));
  };
  const emitSoon = (...args) => setTimeout(emit, SOON_MS, ...args);

  // The site plan cannot be laid out until it is told its picture's shape.
  const loadImage = async (view, url) => {
    try {
      const bytes = device.files.get(url) ?? (await (await network.request(url)).arrayBuffer());
      const { width, height } = await sharp(Buffer.from(bytes)).metadata();
      emit(view, "topLoad", { source: { url, width, height } });
    } catch (error) {
      emit(view, "topError", { error: String(error) });
    }
  };

  const mount = (box) => {
    const { name, view, props, x, y, width, height } = box;
    if (!view.box && MAP_VIEW.test(name)) emitSoon(view, "topMapReady");
    view.box = box;

    const frame = [x, y, width, height].join();
    if (props.onLayout && view.reportedFrame !== frame) {
      view.reportedFrame = frame;
      setImmediate(emit, view, "topLayout", { layout: { x, y, width, height } });
    }
    const url = /ExpoImage/.test(name) && props.source?.[0]?.uri;
    if (url && view.imageUrl !== url) {
      view.imageUrl = url;
      setImmediate(loadImage, view, url);
    }
  };

  const layOutNow = () =>
    meter.charge("host", () => {
      clearTimeout(layoutTimer);
      layoutTimer = null;
      boxes = layOut(roots, { screen, report });
      boxes.forEach(mount);
      for (const listener of layoutListeners) listener();
      return boxes;
    });

  /** Changes a view behind React's back, as Reanimated and `setNativeProps` do. */
  const overriding = (layer) => (handle, props) => {
    counts.viewUpdates++;
    Object.assign(nodes.get(handle).view[layer], props);
    layoutTimer ??= setTimeout(layOutNow, SOON_MS);
  };

  const nodeOf = (handle) => nodes.get(handle);
  const boxOf = (handle) => nodeOf(handle)?.view.box;
  const handleTo = (node) => {
    const handle = js.newObject();
    nodes.set(handle, node);
    return handle;
  };
  const clone = (handle, newProps, newChildren) => {
    const { view, props, children } = nodeOf(handle);
    // React's new value replaces one from `setNativeProps`, but not one of Reanimated's.
    for (const name in newProps) delete view.nativeProps[name];
    return handleTo({
      view,
      props: newProps ? { ...props, ...newProps } : props,
      children: newChildren ? Array.from(newChildren, nodeOf) : [...children],
    });
  };

  const geometry = {
    measure: (handle, answer) => {
      const { x = 0, y = 0, width = 0, height = 0, pageX = 0, pageY = 0 } = boxOf(handle) ?? {};
      answer(x, y, width, height, pageX, pageY);
    },
    measureInWindow: (handle, answer) => {
      const box = boxOf(handle);
      if (box) answer(box.pageX, box.pageY, box.width, box.height);
    },
    measureLayout: (handle, relativeTo, fail, answer) => {
      const [box, origin] = [boxOf(handle), boxOf(relativeTo)];
      if (!box || !origin) return fail();
      return answer(box.pageX - origin.pageX, box.pageY - origin.pageY, box.width, box.height);
    },
    getBoundingClientRect: (handle) => {
      const box = boxOf(handle);
      return box ? [box.pageX, box.pageY, box.width, box.height] : [0, 0, 0, 0];
    },
    setNativeProps: overriding("nativeProps"),
  };

  js.global.nativeFabricUIManager = {
    ...geometry,
    createNode: (tag, name, _rootTag, props, instance) => {
      const view = { tag, name, instance, nativeProps: {}, animatedProps: {} };
      views.set(tag, view);
      return handleTo({ view, props: { ...props }, children: [] });
    },
    cloneNodeWithNewProps: (handle, props) => clone(handle, props),
    cloneNodeWithNewChildren: (handle, children) => clone(handle, null, children ?? []),
    // React passes the children here, or appends them afterwards, depending on a feature flag.
    cloneNodeWithNewChildrenAndProps: (handle, ...args) =>
      args[1] ? clone(handle, args[1], args[0]) : clone(handle, args[0], []),
    createChildSet: () => [],
    appendChild: (parent, child) => nodeOf(parent).children.push(nodeOf(child)),
    appendChildToSet: (set, child) => set.push(child),
    // Layout effects measure straight after a commit, so this cannot wait.
    completeRoot: (_rootTag, set) => {
      counts.commits++;
      roots = Array.from(set, nodeOf);
      layOutNow();
    },
    registerEventHandler: (handler) => (dispatch = handler),
    dispatchCommand: (handle, command, args) => {
      if (!/Camera$/.test(command)) return;
      const { view } = nodeOf(handle);
      view.camera = JSON.parse(args[0]);
      emitSoon(view, "topRegionChangeComplete", { region: {}, isGesture: false });
    },
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    findShadowNodeByTag_DEPRECATED: (tag) => views.get(tag)?.instance?.stateNode?.node,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  };

  return {
    ...{ nodes, views, counts, geometry, layoutListeners },
    ...{ emit, layOutNow },
    animate: overriding("animatedProps"),
    boxes: () => boxes,
  };
};
