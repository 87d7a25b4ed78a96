/** Sends an event as React Native's own modules do. */
export const emitDeviceEvent = (js, name, payload) => {
  const copy = js.copy(payload);
  js.enter(`device event ${name}`, () => js.global.__rctDeviceEventEmitter?.emit(name, copy));
};

/** Sends an event from one of Expo's modules. */
export const emitExpoEvent = (js, module, name, payload) => {
  const copy = js.copy(payload);
  js.enter(`${module} event ${name}`, () => js.global.expo.modules[module].emit(name, copy));
};
