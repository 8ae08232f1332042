import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Field, type FieldProps } from '../../components/ui/Field';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { QueryView } from '../../components/ui/QueryView';
import { Sheet } from '../../components/ui/Sheet';
import { formatNodeTitle } from './nodeNames';
import { useRootNode } from './queries';
import { TreeList } from './TreeList';
import type { TreeLevel, TreeNode } from './types';

interface NodeFieldProps extends Pick<FieldProps, 'isOptional' | 'hint' | 'error'> {
  label: string;
  placeholder?: string;
  value: TreeNode | null;
  onChange: (node: TreeNode) => void;
  /** Offers a button that removes the value. */
  onClear?: () => void;
  /** Restricts the choice to one level. Otherwise any node below the root can be chosen. */
  level?: TreeLevel;
}

/** A form field that picks a node in a sheet. */
export function NodeField({
  label,
  placeholder = '',
  value,
  onChange,
  onClear,
  level,
  ...fieldProps
}: NodeFieldProps): ReactElement {
  const { t } = useTranslation('tree');
  const root = useRootNode();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedNode, setSelectedNode] = useState<TreeNode | null>(null);
  const isChoosable = level ? selectedNode?.level === level : selectedNode?.level !== 'tribe';
  const choice = isChoosable ? selectedNode : null;

  const closeWith = (commit: () => void): void => {
    commit();
    setIsOpen(false);
  };
  const footer = (
    <>
      <Button
        label={choice ? t('picker.choose', { name: formatNodeTitle(choice) }) : t('picker.prompt')}
        isDisabled={!choice}
        onPress={() => choice && closeWith(() => onChange(choice))}
      />
      {value && onClear && (
        <Button variant="text" label={t('picker.clear')} onPress={() => closeWith(onClear)} />
      )}
    </>
  );

  return (
    <Field label={label} {...fieldProps}>
      <MenuGroup>
        <MenuRow
          icon="family-tree"
          title={value ? formatNodeTitle(value) : placeholder}
          onPress={() => setIsOpen(true)}
        />
      </MenuGroup>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        heightFraction={0.85}
        footer={footer}
      >
        <QueryView query={root}>
          {(rootNode) =>
            rootNode && (
              <TreeList
                root={rootNode}
                deepestLevel={level}
                selectedId={selectedNode?.id}
                onSelect={setSelectedNode}
              />
            )
          }
        </QueryView>
      </Sheet>
    </Field>
  );
}
