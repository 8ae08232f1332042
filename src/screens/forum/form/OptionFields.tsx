import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { FormInput } from '../../../components/ui/FormInput';
import { IconButton } from '../../../components/ui/IconButton';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type TopicValues } from './topicSchema';

interface OptionFieldsProps {
  control: Control<TopicValues>;
  /** The server's refusal of the options as a whole. */
  error?: string;
}

export function OptionFields({ control, error }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation('forum');
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <Field label={t('form.options')} error={error}>
      {fields.map((field, index) => (
        <FormInput
          key={field.id}
          control={control}
          name={`options.${index}.label`}
          placeholder={t('form.option', { number: index + 1 })}
          trailing={
            fields.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="close"
                variant="plain"
                size={32}
                label={t('form.removeOption', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          variant="soft"
          size="small"
          icon="plus"
          label={t('form.addOption')}
          onPress={() => append({ label: '' })}
        />
      )}
    </Field>
  );
}
