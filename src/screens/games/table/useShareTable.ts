import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/overlays';
import { useShareLink } from '../../../navigation/links';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { showGameError } from '../queries';
import { useTable } from './TableContext';

interface TableSharing {
  link: string;
  shareLink: () => void;
  copyLink: () => void;
}

export function useShareTable(): TableSharing {
  const { table } = useTable().state;
  const { t } = useTranslation('games');
  const { t: translateGame } = useTranslation(table.game);
  const { share } = useAdapters();
  const link = useShareLink()(`t/${table.inviteCode}`);
  // The link is not interpolated, because isolation marks around it would break it in other apps.
  const message = `${t('invite.message', { game: translateGame('title') })}\n${link}`;
  return {
    link,
    shareLink: () => share.shareText(message).catch(showGameError),
    copyLink: () => share.copyText(link).then(() => showToast(t('invite.copied')), showGameError),
  };
}
