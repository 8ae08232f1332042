import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/ui/TabHeader';
import { Text } from '../../components/ui/Text';
import { useCurrentUser } from '../../services/session/currentUser';
import { formatGregorianDate, formatHijriDate, formatWeekday } from '../../utils/dates';
import { getGivenName } from '../../utils/text';
import { useNow } from '../../utils/useNow';
import { useToday } from '../../utils/useToday';
import { SearchButton } from '../search/SearchButton';
import { NotificationBell } from '../notifications/NotificationBell';

const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 12;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const today = useToday();
  const hour = useNow().getHours();
  const name = getGivenName(useCurrentUser().displayName);
  const isMorning = hour >= MORNING_START_HOUR && hour < MORNING_END_HOUR;
  return (
    <TabHeader
      title={t(isMorning ? 'greetings.morning' : 'greetings.evening', { name })}
      subtitle={
        <>
          <Text
            weight="bold"
            color="action"
          >{`${formatWeekday(today)} ${formatHijriDate(today, { hasYear: true })}`}</Text>
          {` · ${formatGregorianDate(today)}`}
        </>
      }
      trailing={
        <>
          <SearchButton />
          <NotificationBell />
        </>
      }
    />
  );
}
