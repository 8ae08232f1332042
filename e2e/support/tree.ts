import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test, type Page } from '@playwright/test';

import type { DevServer, Member } from './DevServer';

export const TREE_CSV = `الفرع,الفخذ,العائلة
آل راشد,آل حمدان,الناصر
,,المطلق
,آل مبارك,السعد
آل غانم,آل عايد,الفهد
آل ثامر,آل سلطان,السعود
`;

export interface SampleTree {
  admin: Member;
  getNodeId: (name: string) => Promise<string>;
  /** Creates a member who is linked to the named node and appears in the tree. */
  createRelative: (displayName: string, nodeName: string) => Promise<Member>;
}

async function importTree(admin: Member, content: string): Promise<void> {
  const uri = test.info().outputPath('tree.csv');
  await mkdir(path.dirname(uri), { recursive: true });
  await writeFile(uri, content);
  await admin.api.upload('post', '/admin/tree/imports', {
    file: { uri, name: 'tree.csv', mimeType: 'text/csv', sizeBytes: Buffer.byteLength(content) },
  });
}

export async function createSampleTree(server: DevServer, content = TREE_CSV): Promise<SampleTree> {
  const admin = await server.createMember({ displayName: 'اللجنة الإعلامية', role: 'admin' });
  await admin.api.request('put', '/admin/tribe', {
    body: { name: 'بني سالم', contactEmail: '', contactPhone: '' },
  });
  await importTree(admin, content);

  const getNodeId = async (q: string): Promise<string> => {
    const { items } = await admin.api.request('get', '/search', {
      params: { query: { q, type: 'treeNode' } },
    });
    if (!items[0]) {
      throw new Error(`no tree node is named ${q}`);
    }
    return items[0].targetId;
  };
  const createRelative = async (displayName: string, nodeName: string): Promise<Member> => {
    const member = await server.createMember({ displayName });
    const body = { nodeId: await getNodeId(nodeName) };
    const { id } = await member.api.request('post', '/tree/link-requests', { body });
    await admin.api.request('post', '/admin/tree/requests/{id}/approve', { params: { path: { id } } });
    return { ...member, user: await member.api.request('patch', '/me', { body: { showInTree: true } }) };
  };
  return { admin, getNodeId, createRelative };
}

/** Answers the import screen's document picker. */
export async function pickSpreadsheet(page: Page, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'اختر ملفًا' }).click();
  await (
    await chooser
  ).setFiles({ name: 'مشجّرة القبيلة.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
