import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSettingsStore } from '../../store/settings';
import { createStyles } from '../../theme/createStyles';

const LANGUAGES = ['ar', 'en'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;
const TEXT_SIZES = ['standard', 'large', 'largest'] as const;

/** Each choice applies at once, so the screen is its own preview. */
export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const settings = useSettingsStore();
  return (
    <Card style={styles.card}>
      <Field label={t('language.title')}>
        <SegmentedControl
          options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={settings.language}
          onChange={settings.setLanguage}
        />
      </Field>
      <Field label={t('appearance.title')}>
        <SegmentedControl
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={settings.appearance}
          onChange={settings.setAppearance}
        />
      </Field>
      <Field label={t('textSize.title')}>
        <SegmentedControl
          options={TEXT_SIZES.map((value) => ({ value, label: t(`textSize.${value}`) }))}
          value={settings.textSize}
          onChange={settings.setTextSize}
        />
      </Field>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
}));
