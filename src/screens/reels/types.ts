import type { Schemas } from '../../services/api/types';

export type Clip = Schemas['Clip'];
export type ClipKind = Schemas['ClipKind'];
export type ClipOverlay = Schemas['ClipOverlay'];
export type ClipFilter = Schemas['ClipFilter'];
export type ClipLayer = Schemas['ClipLayer'];
export type ClipTransform = Schemas['ClipTransform'];
export type ClipText = Schemas['ClipText'];
export type ClipSticker = Schemas['ClipSticker'];
export type ClipSoundMode = Schemas['ClipSoundMode'];
export type ReelComment = Schemas['ReelComment'];
export type Sound = Schemas['Sound'];
export type StoryGroup = Schemas['StoryGroup'];
export type StoryViewer = Schemas['StoryViewer'];
