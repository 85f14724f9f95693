import type { ComponentType, Ref } from 'react';
import type { NeedsConsent } from './consent';
import type { Photo } from './photo';

export interface CodePreviewProps {
  /** The text of a QR or bar code. A code that stays in view is reported once. */
  onCode: (text: string) => void;
  torch?: boolean;
  onReady?: (camera: { hasTorch: boolean }) => void;
  /** The camera would not start, or stopped. */
  onFailure?: () => void;
}

export interface Shutter {
  capture(): Promise<Photo>;
}

export interface StillPreviewProps {
  /** Usable once `onReady` has been called. */
  ref: Ref<Shutter>;
  facing: 'front' | 'back';
  onReady?: () => void;
  onFailure?: () => void;
}

/** A preview fills its parent, under later siblings. Mount one at a time, with consent, on a focused screen. */
export interface Camera extends NeedsConsent {
  CodePreview: ComponentType<CodePreviewProps>;
  StillPreview: ComponentType<StillPreviewProps>;
}
