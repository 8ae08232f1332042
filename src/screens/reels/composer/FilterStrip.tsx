import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import filterSample from '../../../../assets/images/filter-sample.jpg';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { FilterOverlay, FILTERS } from '../canvas/FilterOverlay';
import type { ClipFilter } from '../types';

interface FilterStripProps {
  value: ClipFilter;
  onChange: (filter: ClipFilter) => void;
  /** The previews show this photo. A video gets a sample picture, since each preview would need a player. */
  photoUri?: string;
}

export function FilterStrip({ value, onChange, photoUri }: FilterStripProps): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('composer.filters')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {FILTERS.map((filter) => {
        const isSelected = filter === value;
        return (
          <Touchable key={filter} role="radio" aria-checked={isSelected} onPress={() => onChange(filter)}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.preview}>
                <Image
                  source={photoUri ? { uri: photoUri } : filterSample}
                  resizeMethod="resize"
                  style={styles.image}
                />
                <FilterOverlay filter={filter} />
              </View>
            </View>
            <Text
              variant="caption"
              align="center"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'action' : 'textSecondary'}
            >
              {t(`filters.${filter}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: { gap: spacing.xxs, paddingHorizontal: spacing.md },
  ring: {
    padding: 2,
    marginBottom: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.row,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.action },
  preview: { borderRadius: radii.input, overflow: 'hidden', isolation: 'isolate' },
  image: { width: 58, height: 72 },
}));
