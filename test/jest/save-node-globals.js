// The React Native presets replace these with versions that cannot reach the emulators.
const { fetch, Headers, Request, Response, performance } = globalThis;

globalThis.nodeGlobals = { fetch, Headers, Request, Response, performance };
