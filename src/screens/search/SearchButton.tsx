import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import type { Schemas } from '../../services/api/types';

export function SearchButton({ type }: { type?: Schemas['TargetType'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="magnify"
      label={t('actions.search')}
      onPress={() => navigation.navigate('Search', { type })}
    />
  );
}
