import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { Sheet } from '../../../components/ui/Sheet';
import { createTextSchema } from '../../../utils/text';
import { getReplyLimit, type Reply, type Topic } from '../topic';
import { useUpdateReply } from './queries';

interface ReplyEditSheetProps {
  topic: Topic;
  reply: Reply;
  isVisible: boolean;
  onClose: () => void;
}

/** Closing the sheet keeps the typed text until another reply's menu opens. */
export function ReplyEditSheet({ topic, reply, isVisible, onClose }: ReplyEditSheetProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const form = useForm({
    resolver: zodResolver(z.object({ body: createTextSchema({ maxLength: getReplyLimit(topic) }) })),
    defaultValues: { body: reply.body },
  });
  const updateReply = useUpdateReply(reply);
  const submitEdit = form.handleSubmit((values) =>
    updateReply.mutate(values, { onSuccess: onClose, onError: (error) => showSubmitError(form, error) }),
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('thread.editReply')}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          isLoading={updateReply.isPending}
          onPress={submitEdit}
        />
      }
    >
      <FormInput
        control={form.control}
        name="body"
        multiline
        autoFocus
        label={t('thread.replyLabel')}
        characterLimit={getReplyLimit(topic)}
        inputStyle={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 200 },
});
