export const WALLET_INVITE_CODE_LENGTH = 10;

/** Formats a normalized code as `ABCDE-FGHJK`. */
export function formatWalletInviteCode(code) {
  const groupLength = WALLET_INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
