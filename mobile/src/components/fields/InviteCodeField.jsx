import { extractInviteCode } from '@xincheng/domain';

import { TextField } from './TextField';

/** A TextField for an invite code. It also takes a whole pasted invitation. */
export function InviteCodeField({ onChange, ...props }) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onChange={(text) => onChange(extractInviteCode(text))}
      {...props}
    />
  );
}
