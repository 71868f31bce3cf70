/** Omits 0, 1, I, L and O, which are easily confused. */
export const WALLET_INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const WALLET_INVITE_CODE_LENGTH = 10;

/** Reads a code as typed or pasted: any letter case, full-width characters, spaces and dashes. */
export function normalizeWalletInviteCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-–—]/g, '');
}

/** Formats a normalized code as `ABCDE-FGHJK`. */
export function formatWalletInviteCode(code) {
  const groupLength = WALLET_INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
