import { screen } from "@testing-library/react-native";
import { BACKUP_KEY_PREFIX, STORAGE_KEY } from "@/store/storage/document";
import { createItem, createSession } from "../factories";
import { completeCheckIn, getControl, launchApp, press, pressAll, renderApp } from "../render-app";
import { createTestServices, readStoredDocument, type TestServices } from "../test-services";

const NEWER_DOCUMENT = '{"version":2,"pantry":[]}';

async function launchWithStoredText(text: string) {
  const services = createTestServices();
  services.storage.values.set(STORAGE_KEY, text);
  await launchApp(services);
  return services;
}

async function launchWithRejectedRead() {
  const services = createTestServices({ stock: [createItem("chicken")] });
  services.storage.shouldRejectReads = true;
  await launchApp(services);
  return services;
}

function readBackups({ storage }: TestServices) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(BACKUP_KEY_PREFIX))
    .map(([, text]) => text);
}

async function toggleTile(name: string) {
  await press("Kitchen", "tab");
  await press(name, "checkbox");
}

describe("a rejected read", () => {
  it("writes nothing", async () => {
    const services = await launchWithRejectedRead();

    await toggleTile("Milk");

    expect(services.storage.setItem).not.toHaveBeenCalled();
  });

  it("keeps a dinner in progress on Try again", async () => {
    const services = await launchWithRejectedRead();
    await completeCheckIn();
    await pressAll("Cook this", "Start cooking", "Next step");
    services.storage.shouldRejectReads = false;

    await press("Try again");

    expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  });

  it("opens the stored kitchen on Try again", async () => {
    const services = await launchWithRejectedRead();
    services.storage.shouldRejectReads = false;

    await press("Try again");

    expect(getControl("Raw chicken, cook by tomorrow")).toBeOnTheScreen();
  });
});

describe("a newer format version", () => {
  it("is left untouched until Start fresh is confirmed", async () => {
    const services = await launchWithStoredText(NEWER_DOCUMENT);

    await toggleTile("Milk");
    await press("Start fresh");

    expect(services.storage.values.get(STORAGE_KEY)).toBe(NEWER_DOCUMENT);
  });

  it("is backed up when Start fresh overwrites it", async () => {
    const services = await launchWithStoredText(NEWER_DOCUMENT);

    await pressAll("Start fresh", "Yes, start fresh");

    expect(readBackups(services)).toEqual([NEWER_DOCUMENT]);
    expect(readStoredDocument(services).stock).toEqual([]);
  });
});

describe("truncated text", () => {
  const truncatedText = '{"version":1,"stock":[{"id":"a';

  it("is backed up", async () => {
    const services = await launchWithStoredText(truncatedText);

    expect(readBackups(services)).toEqual([truncatedText]);
  });

  it("is reported to the user", async () => {
    await launchWithStoredText(truncatedText);

    expect(screen.getByText("Some saved details couldn’t be read")).toBeOnTheScreen();
  });

  it("is not overwritten while its backup fails", async () => {
    const services = createTestServices();
    services.storage.values.set(STORAGE_KEY, truncatedText);
    services.storage.setItem.mockRejectedValueOnce(new Error("Simulated backup failure"));

    await launchApp(services);

    expect(services.storage.values.get(STORAGE_KEY)).toBe(truncatedText);
  });
});

describe("a rejected write", () => {
  async function failOneWrite() {
    const services = await renderApp();
    services.storage.shouldRejectWrites = true;
    await toggleTile("Milk");
    services.storage.shouldRejectWrites = false;
    return services;
  }

  it("shows a banner", async () => {
    await failOneWrite();

    expect(screen.getByText("Your last change isn’t saved")).toBeOnTheScreen();
  });

  it("is retried with the next change", async () => {
    const services = await failOneWrite();

    await press("Eggs", "checkbox");

    expect(readStoredDocument(services).stock.map(({ ingredientId }) => ingredientId)).toEqual([
      "milk",
      "eggs",
    ]);
    expect(screen.queryByText("Your last change isn’t saved")).toBeNull();
  });
});

it("recovers to Home from a render error, with the session intact", async () => {
  const Pager = () => {
    throw new Error("Simulated render error");
  };
  await renderApp({ session: createSession("pesto-pea-pasta") }, { overrides: { Pager } });
  expect(console.error).toHaveBeenCalled();
  jest.mocked(console.error).mockClear();

  await press("Back to Home");

  expect(getControl("Carry on cooking")).toBeOnTheScreen();
});
