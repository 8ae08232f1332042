import { LANGUAGE_DIRECTIONS } from '../../i18n/direction';
import { i18n } from '../../i18n/i18n';
import { useSettingsStore } from '../../store/settings';
import { isolateText } from '../../utils/bidi';
import type { TreePathNode } from './types';

/** Prefixes the level, as in "عائلة المطلق". A name that already starts with such a word is kept. */
export function formatNodeTitle({ name, level }: Pick<TreePathNode, 'name' | 'level'>): string {
  const hasLevelWord = /^(فرع|بطن|فخذ|عائلة|أسرة) /.test(name);
  return level === 'tribe' || hasLevelWord ? name : i18n.t(`nodeTitles.${level}`, { ns: 'tree', name });
}

/** Joins names from the root down. The separator is mirrored in right-to-left text. */
export function formatNodePath(names: readonly string[]): string {
  const { language } = useSettingsStore.getState();
  return names.map((name) => isolateText(name, LANGUAGE_DIRECTIONS[language])).join(' › ');
}
