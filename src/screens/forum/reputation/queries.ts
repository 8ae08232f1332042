import type { Schemas } from '../../../services/api/types';
import { useCursorList, type CursorList } from '../../../services/api/useCursorList';
import { useChannelInvalidation } from '../../../services/realtime/useChannel';
import { useCurrentUser } from '../../../services/session/currentUser';

export function useReputationEvents(): CursorList<Schemas['ReputationEvent']> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'me.changed': ['/me', '/me/reputation-events'] });
  return useCursorList('/me/reputation-events');
}
