import { proxy, ref, useSnapshot } from 'valtio';

import { type Content, indexContent } from '../content';
import type { ContentBundle } from '../schema';

const contentState = proxy<{ content?: Content }>({});

function requireContent(content: Content | undefined): Content {
  if (!content) throw new Error('Content was read before setContent was called');
  return content;
}

export function setContent(bundle: ContentBundle): void {
  contentState.content = ref(indexContent(bundle));
}

export function getContent(): Content {
  return requireContent(contentState.content);
}

export function useContent(): Content {
  return requireContent(useSnapshot(contentState).content as Content | undefined);
}
