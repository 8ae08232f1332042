import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../theme/createStyles';

function LegalScreen({ documentName }: { documentName: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation('legal');
  const styles = useStyles();
  const sections = Object.values(t(`${documentName}.sections`, { returnObjects: true }));
  return (
    <Screen background="surface" header={<StackHeader title={t(`${documentName}.title`)} />}>
      <ScrollContent>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="subtitle" color="action">
              {heading}
            </Text>
            <Text selectable color="textSecondary">
              {body}
            </Text>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen documentName="terms" />;
}

export function PrivacyPolicyScreen(): ReactElement {
  return <LegalScreen documentName="privacy" />;
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.xs, padding: spacing.xs },
}));
