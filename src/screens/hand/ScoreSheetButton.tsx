import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { ScoreTable } from './ScoreTable';
import type { HandView } from './types';

export function ScoreSheetButton({ view }: { view: HandView }): ReactElement {
  const { t } = useTranslation('hand');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="clipboard-text-outline" label={t('sheet.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sheet.title')}
        subtitle={t('sheet.subtitle')}
      >
        <ScoreTable view={view} />
      </Sheet>
    </>
  );
}
