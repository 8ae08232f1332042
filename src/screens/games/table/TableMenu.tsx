import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { useGameSettings } from '../useGameEffects';
import { useTable } from './TableContext';

export function TableMenu(): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const navigation = useNavigation();
  const { state, leaveTable } = useTable();
  const { isSoundEnabled, toggleSound } = useGameSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common:actions.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('menu.title')}
        actions={[
          {
            icon: 'book-open-variant',
            label: t('menu.rules'),
            onPress: () => navigation.navigate('GameRules', { game: state.table.game }),
          },
          {
            icon: isSoundEnabled ? 'volume-off' : 'volume-high',
            label: t(isSoundEnabled ? 'menu.soundOff' : 'menu.soundOn'),
            onPress: toggleSound,
          },
          {
            icon: 'timer-sand',
            label: t('menu.stepAway'),
            subtitle: t('menu.stepAwayHint'),
            onPress: navigation.goBack,
          },
          { icon: 'logout', label: t('leave.action'), isDestructive: true, onPress: leaveTable },
        ]}
      />
    </>
  );
}
