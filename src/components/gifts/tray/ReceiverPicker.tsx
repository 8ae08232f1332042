import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Schemas } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { MemberName } from '../../ui/MemberName';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface ReceiverPickerProps {
  receivers: readonly Schemas['Member'][];
  selectedId: string | undefined;
  onSelect: (receiverId: string) => void;
}

export function ReceiverPicker({ receivers, selectedId, onSelect }: ReceiverPickerProps): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  if (receivers.length === 0) {
    return <Banner icon="account-question-outline" title={t('noReceivers')} />;
  }
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" color="textTertiary">
        {t(selectedId ? 'to' : 'chooseReceiver')}
      </Text>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.receivers}
      >
        {receivers.map((receiver) => {
          const isSelected = receiver.id === selectedId;
          return (
            <Touchable
              key={receiver.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={receiver.displayName}
              onPress={() => onSelect(receiver.id)}
              style={[styles.receiver, isSelected && styles.selected]}
            >
              <Avatar member={receiver} size={isSelected ? 32 : 40} />
              {isSelected && <MemberName member={receiver} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  receivers: { alignItems: 'center', gap: spacing.xs },
  receiver: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
  selected: {
    maxWidth: 200,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.action,
  },
}));
