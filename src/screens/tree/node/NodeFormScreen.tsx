import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSubmitError } from '../../../components/form/showErrors';
import { useDiscardConfirmation } from '../../../components/form/useDiscardConfirmation';
import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { FormScreen } from '../../../components/ui/FormScreen';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { showToast } from '../../../components/ui/overlays';
import { PlaceholderScreen } from '../../../components/ui/PlaceholderScreen';
import { getAvailableData } from '../../../components/ui/QueryView';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/api/types';
import { useIsAdmin } from '../../../services/session/currentUser';
import { createTextSchema } from '../../../utils/text';
import { useIsOnline } from '../../../utils/useIsOnline';
import { NodeField } from '../NodeField';
import { formatNodePath, formatNodeTitle } from '../nodeNames';
import { useNodeDetail } from '../queries';
import { getChildLevel, type TreeNode, type TreeNodeDetail } from '../types';
import { useSaveNodeChange } from './queries';
import { z } from 'zod';

const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 300;

const nodeSchema = z.object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  note: createTextSchema({ minLength: 0, maxLength: MAX_NOTE_LENGTH }),
});

export function NodeFormScreen({ route }: ScreenProps<'TreeNodeForm'>): ReactElement {
  const query = useNodeDetail(route.params.nodeId);
  const detail = getAvailableData(query);
  if (detail) {
    return <NodeForm detail={detail} kind={route.params.kind} />;
  }
  return <PlaceholderScreen query={query} />;
}

function NodeForm({
  detail,
  kind,
}: {
  detail: TreeNodeDetail;
  kind: Schemas['TreeProposalKind'];
}): ReactElement {
  const { t } = useTranslation(['tree', 'common']);
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const { node, ancestors } = detail;
  const isAddition = kind === 'addition';
  const form = useForm({
    resolver: zodResolver(nodeSchema),
    defaultValues: { name: isAddition ? '' : node.name, note: '' },
  });
  const [newParent, setNewParent] = useState<TreeNode | null>(null);
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty || newParent !== null);
  const saveChange = useSaveNodeChange(() => {
    allowLeaving();
    showToast(t(isAdmin ? 'form.saved' : 'form.proposed'));
    navigation.goBack();
  });
  const submit = form.handleSubmit((values) =>
    saveChange.mutate(
      { ...values, kind, nodeId: node.id, parentId: newParent?.id },
      { onError: (error) => showSubmitError(form, error) },
    ),
  );

  const parent = ancestors.at(-1);
  const isMovable = !isAddition && parent !== undefined && parent.level !== 'tribe';
  const childLevel = isAddition ? getChildLevel(node.level) : undefined;
  const title = childLevel
    ? t(`form.${isAdmin ? 'add' : 'propose'}.${childLevel}`)
    : t(isAdmin ? 'form.edit' : 'form.correct');

  return (
    <FormScreen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={t(isAdmin ? 'common:actions.save' : 'form.send')}
          isDisabled={!isOnline}
          isLoading={saveChange.isPending}
          onPress={submit}
        />
      }
    >
      <MenuGroup>
        <MenuRow
          icon="family-tree"
          title={isAddition ? t('form.under', { name: formatNodeTitle(node) }) : formatNodeTitle(node)}
          subtitle={formatNodePath(ancestors.map(({ name }) => name))}
        />
      </MenuGroup>
      <FormInput
        control={form.control}
        name="name"
        label={t('form.name')}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={isAddition}
      />
      {isMovable && (
        <NodeField
          label={t('form.parent')}
          hint={t('form.parentHint')}
          level={parent.level}
          value={newParent ?? parent}
          onChange={setNewParent}
        />
      )}
      {!isAdmin && (
        <FormInput
          control={form.control}
          name="note"
          multiline
          isOptional
          label={t('form.note')}
          hint={t('form.noteHint')}
          characterLimit={MAX_NOTE_LENGTH}
        />
      )}
    </FormScreen>
  );
}
