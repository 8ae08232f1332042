import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { spacing } from '../../../theme/tokens';
import { TicTacToeTile } from '../../tictactoe/TicTacToeTile';
import { ArcadeTile } from '../../arcade/ArcadeTile';

export function CasualGames(): ReactElement {
  const { t } = useTranslation('arcade');
  return (
    <>
      <SectionHeader title={t('casualGames')} />
      <View style={styles.tiles}>
        <TicTacToeTile />
        <ArcadeTile game="cells" />
        <ArcadeTile game="snake" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
