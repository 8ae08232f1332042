import type { Sharing } from '../../src/services/native/share';

export interface FakeShare extends Sharing {
  sharedTexts: string[];
  copiedTexts: string[];
}

export function createFakeShare(): FakeShare {
  const sharedTexts: string[] = [];
  const copiedTexts: string[] = [];
  return {
    sharedTexts,
    copiedTexts,
    shareText: async (text) => {
      sharedTexts.push(text);
    },
    copyText: async (text) => {
      copiedTexts.push(text);
    },
  };
}
