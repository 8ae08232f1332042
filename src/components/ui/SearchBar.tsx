import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchBarProps extends Omit<InputProps, 'icon' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchBar(props: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t('actions.clear')}
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <Input
      role="searchbox"
      icon="magnify"
      returnKeyType="search"
      autoCorrect={false}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginEnd: -12 },
});
