import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { CATEGORIES } from '../screens/notifications/categories';
import { resources } from './resources';

const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;

function findMissingValues(schemaName: string, knownValues: string[]): string[] {
  return schemas[schemaName].enum.filter((value: string) => !knownValues.includes(value));
}

const errorCodes = Object.values(resources.ar).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

test.each([
  ['ErrorCode', errorCodes],
  ['AuditAction', Object.keys(resources.ar.moderation.auditActions)],
  ['ReportTargetType', Object.keys(resources.ar.moderation.reportTargets)],
  ['NotificationCategory', Object.keys(resources.ar.notifications.categories)],
])('every %s of the contract has a translation', (schemaName, translatedValues) => {
  expect(findMissingValues(schemaName, translatedValues)).toEqual([]);
});

test('every NotificationCategory of the contract has a setting', () => {
  expect(findMissingValues('NotificationCategory', CATEGORIES)).toEqual([]);
});
