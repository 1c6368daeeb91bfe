const sendRealRequest = global.fetch;

/** The next request reaches the server; `beforeReply` runs before the app sees the response. */
export const interceptNextResponse = (beforeReply: () => unknown) => {
  global.fetch = async (...request) => {
    global.fetch = sendRealRequest;
    const response = await sendRealRequest(...request);
    await beforeReply();
    return response;
  };
};

export const loseNextResponse = () =>
  interceptNextResponse(() => {
    throw new TypeError('Network request failed');
  });

export const loseNextRequest = () => {
  global.fetch = async () => {
    global.fetch = sendRealRequest;
    throw new TypeError('Network request failed');
  };
};
