import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTribe } from '../../services/api/useTribe';
import { NodeField } from './NodeField';
import { useRootNode } from './queries';
import type { TreeNode } from './types';

interface BranchFieldProps {
  value: TreeNode | null;
  onChange: (node: TreeNode | null) => void;
}

/** The optional pick of profile setup. It is absent while the tree is empty or closed to applicants. */
export function BranchField({ value, onChange }: BranchFieldProps): ReactElement | null {
  const { t } = useTranslation('tree');
  const isOpenMembership = useTribe().data?.membershipMode === 'open';
  const root = useRootNode({ enabled: isOpenMembership });
  if (!root.data?.hasChildren) {
    return null;
  }
  return (
    <NodeField
      isOptional
      label={t('setup.label')}
      placeholder={t('setup.placeholder')}
      hint={t('setup.hint')}
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
