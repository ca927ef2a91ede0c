/** Runs `interceptor` before call number `callNumber` of `service[methodName]`. */
function interceptCall(service, methodName, callNumber, interceptor) {
  const method = service[methodName].bind(service);
  let callCount = 0;
  service[methodName] = async (...parameters) => {
    callCount += 1;
    if (callCount === callNumber) {
      await interceptor();
    }
    return method(...parameters);
  };
}

export function failCall(service, methodName, callNumber = 1) {
  interceptCall(service, methodName, callNumber, () => {
    throw new Error(`Injected failure of ${methodName}`);
  });
}

/** Resolves, once that call is made, to a function that lets it proceed. */
export function pauseCall(service, methodName, callNumber = 1) {
  return new Promise(onPaused => {
    interceptCall(service, methodName, callNumber, () => new Promise(onPaused));
  });
}
