import { useTranslation } from 'react-i18next';
import { ACTOR_STYLES } from '../palette';

/** Returns a function that names an actor. A bot's name says that it is a bot. */
export function useActorName(): (actorIndex: number) => string {
  const { t } = useTranslation('arcade');
  return (actorIndex) => {
    const botName = ACTOR_STYLES[actorIndex]?.name;
    return botName ? t('botLabel', { name: t(`botNames.${botName}`) }) : t('you');
  };
}
