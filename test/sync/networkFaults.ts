const realFetch = globalThis.fetch;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Each fault receives a function that sends the request to the emulator. */
export const NETWORK_FAULTS = {
  droppedRequest: async () => {
    throw new TypeError('Network request failed');
  },
  lostResponse: async sendRequest => {
    await sendRequest();
    throw new TypeError('Network request failed');
  },
  stalledRequest: () => new Promise(() => {}),
  expiredToken: async () =>
    Response.json(
      { error: { status: 'UNAUTHENTICATED', message: 'Token expired' } },
      { status: 401 },
    ),
};

/**
 * Applies fault to the next request whose URL contains urlPart. Resolves, when that request is made,
 * to a function that sends it to the emulator.
 */
export function injectFault(urlPart, fault) {
  return new Promise(resolve => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
      const sendRequest = () => realFetch(url, options);
      if (!url.includes(urlPart)) {
        return sendRequest();
      }
      fetchSpy.mockRestore();
      resolve(sendRequest);
      return fault(sendRequest);
    });
  });
}

/** Lets a test advance setTimeout, which otherwise keeps running in real time. */
export function useAdvanceableTimeouts() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
}
