import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { BACKGROUND_NAMES, type BackgroundName } from './backgrounds';
import { RoomThumbnail } from './RoomBackdrop';

interface BackgroundPickerProps {
  value: BackgroundName;
  onChange: (name: BackgroundName) => void;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {BACKGROUND_NAMES.map((name) => {
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selected]}>
              <RoomThumbnail name={name} size={68} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'action' : 'textSecondary'}
              align="center"
            >
              {t(`backgrounds.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  option: { alignItems: 'center', gap: spacing.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card },
  selected: { borderColor: colors.action },
}));
