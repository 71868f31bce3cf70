const { fetch: nodeFetch, Headers, Request, Response, ReadableStream, performance } = globalThis;

/** A long render can block the event loop past a keep-alive timeout, so no connection is reused. */
function fetchWithoutReuse(input, options) {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
}

// The React Native presets replace these with versions that cannot reach the emulators.
globalThis.nodeGlobals = {
  fetch: fetchWithoutReuse,
  Headers,
  Request,
  Response,
  ReadableStream,
  performance,
};
