import { createEventEmitter } from '@/utils/event-emitter';

export function createFakeLinks(initialUrl = null) {
  const urlEvents = createEventEmitter();
  return {
    canOpenUrl: jest.fn().mockResolvedValue(true),
    openUrl: jest.fn().mockResolvedValue(),
    openSystemSettings: jest.fn().mockResolvedValue(),
    setQuickActions: jest.fn().mockResolvedValue(),
    consumeInitialUrl: jest.fn().mockResolvedValueOnce(initialUrl).mockResolvedValue(null),
    subscribeToUrls: urlEvents.subscribe,
    emitUrl: urlEvents.emit,
  };
}
