// Under Jest everything runs on one thread, so a plain function in a worklet would pass unnoticed.

/** A worklet on a phone, but not in the library's build for Jest. */
const NATIVE_WORKLETS = ['scheduleOnRN'];

/** The names of the functions that a worklet calls, at any depth, and that are not worklets. */
export const plainFunctionsCalledBy = (worklet) => {
  if (!worklet.__workletHash) return [worklet.name];
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    const isCalled = new RegExp(`\\b${name}\\(`).test(worklet.__initData.code);
    if (!isCalled || NATIVE_WORKLETS.includes(name)) return [];
    return plainFunctionsCalledBy(value);
  });
};
