import metadata from './metadata.json';
import type { CurtainTemplates } from './types';

export const CURTAIN_TEMPLATES: CurtainTemplates = metadata;
