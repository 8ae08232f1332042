import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '../../navigation/links';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { showErrorToast } from '../form/showErrors';
import { IconButton } from '../ui/IconButton';

interface ShareButtonProps {
  /** The link path of the shared screen, such as `news/42`. */
  path: string;
  formatText: (link: string) => string;
}

/** A header button that opens the system's share sheet with text that carries a link. */
export function ShareButton({ path, formatText }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const getShareLink = useShareLink();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('actions.share')}
      onPress={() => share.shareText(formatText(getShareLink(path))).catch(showErrorToast)}
    />
  );
}
