import type { Backend } from '@/services/backend';

/** Accepts all feedback and offers no content. */
export function createMockBackend(): jest.Mocked<Backend> {
  return {
    getContentVersion: jest.fn().mockResolvedValue(0),
    downloadContentBundle: jest.fn().mockRejectedValue(new Error('No bundle is published')),
    sendFeedback: jest.fn().mockResolvedValue({ status: 'accepted' }),
  };
}

export function publishBundle(backend: jest.Mocked<Backend>, bundle: { contentVersion: number }): void {
  backend.getContentVersion.mockResolvedValue(bundle.contentVersion);
  backend.downloadContentBundle.mockResolvedValue(JSON.stringify(bundle));
}
