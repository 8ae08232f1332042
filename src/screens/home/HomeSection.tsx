import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { createStyles } from '../../theme/createStyles';

interface HomeSectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function HomeSection({ title, onSeeAll, children }: HomeSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <SectionHeader title={title} onSeeAll={onSeeAll} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.listGap, marginTop: spacing.xs },
}));
