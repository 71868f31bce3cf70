// The React Native presets replace these with versions that cannot reach the emulators.
const { fetch, Headers, Request, Response, ReadableStream, performance } = globalThis;

globalThis.nodeGlobals = { fetch, Headers, Request, Response, ReadableStream, performance };
