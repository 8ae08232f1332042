import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        variant="text"
        size="small"
        label={t('terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        variant="text"
        size="small"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyPolicy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
