import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';

export function AddOccasionBar(): ReactElement {
  const { t } = useTranslation('occasions');
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        size="large"
        icon="plus"
        label={t('add')}
        onPress={() => navigation.navigate('OccasionCreate')}
      />
    </BottomBar>
  );
}
