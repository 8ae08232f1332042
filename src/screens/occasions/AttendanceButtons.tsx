import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { createStyles } from '../../theme/createStyles';
import { useIsOnline } from '../../utils/useIsOnline';
import type { Occasion } from './occasion';
import { useSetAttendance } from './queries';

/** Pressing the chosen answer again withdraws it. */
export function AttendanceButtons({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation('occasions');
  const styles = useStyles();
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  const setAttendance = useSetAttendance(occasion.id);
  const isGoing = occasion.attendance === 'going';
  const hasDeclined = occasion.attendance === 'declined';

  const toggleAnswer = (answer: 'going' | 'declined'): void => {
    haptics.playEffect('selection');
    setAttendance.mutate(occasion.attendance === answer ? 'undecided' : answer);
  };

  return (
    <View style={styles.row}>
      <Button
        variant={isGoing ? 'primary' : 'gold'}
        icon={isGoing ? 'check-circle' : 'calendar-check-outline'}
        label={t(isGoing ? 'attendance.confirmed' : 'attendance.going')}
        isDisabled={!isOnline}
        onPress={() => toggleAnswer('going')}
        style={styles.going}
      />
      <Button
        variant={hasDeclined ? 'soft' : 'outlined'}
        icon={hasDeclined ? 'check' : undefined}
        label={t(hasDeclined ? 'attendance.declined' : 'attendance.decline')}
        isDisabled={!isOnline}
        onPress={() => toggleAnswer('declined')}
        style={styles.decline}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  going: { flex: 3 },
  decline: { flex: 2 },
}));
