const INVITE_PATH_PREFIX = 'room-invites/';
const INVITE_CODE = /(?:^|room-invites\/)([a-z0-9]{6,64})(?:$|[\s/?#])/i;

export function getInvitePath(inviteCode: string): string {
  return INVITE_PATH_PREFIX + inviteCode;
}

/** Finds the code in a bare code, an invite link, or a whole pasted invitation. */
export function parseInviteCode(text: string): string | null {
  const linkStart = text.indexOf(INVITE_PATH_PREFIX);
  return INVITE_CODE.exec(text.slice(Math.max(linkStart, 0)).trim())?.[1] ?? null;
}
