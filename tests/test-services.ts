import { CATALOG } from "@/catalog/catalog";
import type { Services } from "@/services/services";
import {
  EMPTY_DOCUMENT,
  serializeDocument,
  STORAGE_KEY,
  type StoredDocument,
} from "@/store/storage/document";
import { parseDocument } from "@/store/storage/parse-document";
import { createAppStore, startStore } from "@/store/store";
import { FakeNotificationService } from "../dev/fake-notification-service";
import { FakeBillingService } from "../dev/FakeBillingService";
import { createSeededRandom } from "./factories";

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 48, bottom: 34, left: 0, right: 0 },
};

class MemoryStorage {
  readonly values = new Map<string, string>();
  shouldRejectReads = false;
  shouldRejectWrites = false;

  getItem = jest.fn(async (key: string) => {
    if (this.shouldRejectReads) throw new Error("Simulated read failure");
    return this.values.get(key) ?? null;
  });

  setItem = jest.fn(async (key: string, value: string) => {
    if (this.shouldRejectWrites) throw new Error("Simulated write failure");
    this.values.set(key, value);
  });
}

function createToggleService() {
  const service = {
    isOn: false,
    start: () => void (service.isOn = true),
    stop: () => void (service.isOn = false),
  };
  return service;
}

function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Creates stand-ins whose storage holds `document`. Without one, it is a fresh install. */
export function createTestServices(document?: Partial<StoredDocument>) {
  const storage = new MemoryStorage();
  if (document)
    storage.values.set(STORAGE_KEY, serializeDocument({ ...EMPTY_DOCUMENT, ...document }));
  const foregroundEvents = createEventSource<boolean>();
  const backButtonEvents = createEventSource<void>();
  let idCount = 0;

  const services = {
    catalog: CATALOG,
    storage,
    notifications: new FakeNotificationService(),
    billing: new FakeBillingService(document?.entitlement && { entitlement: document.entitlement }),
    alarm: createToggleService(),
    keepAwake: createToggleService(),
    getTime: () => Date.now(),
    getRandomNumber: createSeededRandom(1),
    createId: () => `id-${++idCount}`,
    playTapHaptic: jest.fn(),
    shareText: jest.fn(),
    onForegroundChange: foregroundEvents.subscribe,
    onBackButton: backButtonEvents.subscribe,
    applySystemTheme: jest.fn(),
    hideSplashScreen: jest.fn(),
    setAccessibilityFocus: jest.fn(),
    appVersion: "1.2.3",
    initialWindowMetrics: WINDOW_METRICS,
    Pager: () => null,
    DatePicker: () => null,
  } satisfies Services;
  return {
    ...services,
    emitForeground: foregroundEvents.emit,
    emitBackButton: backButtonEvents.emit,
  };
}

export function readStoredDocument({ storage, catalog }: TestServices): StoredDocument {
  const result = parseDocument(storage.values.get(STORAGE_KEY) ?? null, catalog);
  if (result.type !== "parsed") throw new Error(`Expected a parsed document, got "${result.type}"`);
  return result.document;
}

/** Starts the real store without any screens, and waits for hydration. */
export async function launchStore(services: TestServices) {
  const store = createAppStore(services);
  const stop = store.dispatch(startStore());
  await jest.advanceTimersByTimeAsync(0);
  return { ...store, stop };
}
