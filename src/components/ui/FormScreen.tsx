import type { ReactElement, ReactNode } from 'react';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { spacing } from '../../theme/tokens';
import { useIsOnline } from '../../utils/useIsOnline';
import { BottomBar } from './BottomBar';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';
import { useContentPadding } from './ScrollContent';

interface FormScreenProps {
  header: ReactNode;
  /** The submit button, which is placed in a `BottomBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose fields scroll clear of the keyboard. The keyboard covers the footer, to leave room for the fields. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const { keyboard } = useAdapters();
  const padding = useContentPadding();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={header}
      footer={footer ? <BottomBar>{footer}</BottomBar> : undefined}
      isAvoidingKeyboard={false}
    >
      {!isOnline && <OfflineBanner reason="writing" />}
      <keyboard.AwareScrollView
        bottomOffset={spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[padding, { gap: spacing.lg }]}
      >
        {children}
      </keyboard.AwareScrollView>
    </Screen>
  );
}
