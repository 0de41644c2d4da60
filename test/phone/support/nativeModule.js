/**
 * Makes `requireNativeModule(name)` give these members. A test reaches the module as
 * `expo.modules[name]`, and sends its events with `emit`.
 */
export function mockNativeModule(name, members) {
  const { modules, EventEmitter } = globalThis.expo;
  const events = new EventEmitter();
  modules[name] = {
    addListener: (...args) => events.addListener(...args),
    emit: (...args) => events.emit(...args),
    ...members,
  };
}
