import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Input } from '../../../components/ui/Input';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { createTextSchema } from '../../../utils/text';
import { MAX_CAPTION_LENGTH } from '../limits';
import { updateDraft, type Draft } from '../uploads/draftStore';

const captionSchema = createTextSchema({ minLength: 0, maxLength: MAX_CAPTION_LENGTH });

interface CaptionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  draft: Draft;
  onPublish: () => void;
}

export function CaptionSheet({ draft, onPublish, ...sheetProps }: CaptionSheetProps): ReactElement {
  const { t } = useTranslation('reels');
  const error = captionSchema.safeParse(draft.caption).error?.issues[0]?.message;
  return (
    <Sheet
      {...sheetProps}
      title={t('composer.captionTitle')}
      subtitle={t('composer.captionSubtitle')}
      footer={
        <Button label={t('composer.publishReel')} icon="send" isDisabled={!!error} onPress={onPublish} />
      }
    >
      <Input
        multiline
        isOptional
        label={t('composer.caption')}
        placeholder={t('composer.captionPlaceholder')}
        value={draft.caption}
        onChangeText={(caption) => updateDraft(draft.id, { caption })}
        characterLimit={MAX_CAPTION_LENGTH}
        error={error}
      />
    </Sheet>
  );
}
