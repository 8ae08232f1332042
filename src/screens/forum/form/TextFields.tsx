import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../../components/ui/FormInput';
import { FORUM_LIMITS, type TopicKind } from '../topic';
import { getBodyLimit, type TopicValues } from './topicSchema';

interface TextFieldProps {
  control: Control<TopicValues>;
  kind: TopicKind;
}

export function TitleField({ control, kind }: TextFieldProps): ReactElement {
  const { t } = useTranslation('forum');
  return (
    <FormInput
      control={control}
      name="title"
      label={t(`form.titles.${kind}`)}
      placeholder={t(`form.examples.${kind}`)}
      characterLimit={FORUM_LIMITS.title}
    />
  );
}

export function BodyField({ control, kind }: TextFieldProps): ReactElement {
  const { t } = useTranslation('forum');
  return (
    <FormInput
      control={control}
      name="body"
      multiline
      isOptional={kind !== 'poetry'}
      label={t(`form.bodies.${kind}`)}
      characterLimit={getBodyLimit(kind)}
    />
  );
}
