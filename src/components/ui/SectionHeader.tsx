import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Shows the "see all" link. */
  onSeeAll?: () => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, onSeeAll, trailing, style }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {onSeeAll && (
        <Touchable
          aria-label={t('actions.seeAll') + t('listSeparator') + title}
          onPress={() => onSeeAll()}
          style={styles.row}
        >
          <Text variant="bodySmall" weight="medium" color="action">
            {t('actions.seeAll')}
          </Text>
          <Icon name="chevron-right" size={18} color="action" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  title: { flex: 1 },
});
