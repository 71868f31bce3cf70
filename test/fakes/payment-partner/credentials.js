export const FAKE_PARTNER_CREDENTIALS = { clientId: 'xincheng-dev', secret: 'fake-partner-secret' };

/** The address of the fake partner that `startBackend` started, if it started one. */
export function getFakePartnerUrl() {
  const { partner: port } = JSON.parse(process.env.XINCHENG_PORTS ?? '{}');
  return port && `http://127.0.0.1:${port}`;
}
