import { i18n } from '../../i18n/i18n';
import { resources } from '../../i18n/resources';
import { ApiError, UNKNOWN } from './ApiError';

type Namespace = keyof (typeof resources)['ar'];

const NAMESPACES = Object.keys(resources.ar) as Namespace[];

/**
 * Returns the sentence to show for any error. Each feature translates its own codes under its `errors`
 * key; `preferredNamespace` lets a feature reword a shared code such as `not_found`.
 */
export function getErrorMessage(error: unknown, preferredNamespace: Namespace = 'api'): string {
  const code = error instanceof ApiError ? error.code : UNKNOWN;
  const messages: unknown[] = [preferredNamespace, ...NAMESPACES].map((namespace) =>
    i18n.getResource(i18n.language, namespace, `errors.${code}`),
  );
  return messages.find((message) => typeof message === 'string') ?? i18n.t('errors.unknown', { ns: 'api' });
}

/** Returns the request field that a refused write concerns, if the server named one. */
export function getErrorField(error: unknown): string | undefined {
  const field = error instanceof ApiError ? error.problem.field : undefined;
  return typeof field === 'string' ? field : undefined;
}
