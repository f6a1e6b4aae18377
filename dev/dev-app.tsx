import { useEffect, useState, type ReactElement } from "react";
import { App } from "@/app";
import type { Services, StorageService } from "@/services/services";
import { DevPanel } from "./dev-panel";
import type { FakeNotificationService } from "./fake-notification-service";
import { FakeBillingService, type FakeBillingState } from "./FakeBillingService";

const FAKE_BILLING_KEY = "lowflame.dev.billing";

async function loadFakeBilling(storage: StorageService): Promise<FakeBillingService> {
  const text = await storage.getItem(FAKE_BILLING_KEY);
  return new FakeBillingService(
    JSON.parse(text ?? "{}") as Partial<FakeBillingState>,
    (state) => void storage.setItem(FAKE_BILLING_KEY, JSON.stringify(state)),
  );
}

interface DevAppProps {
  services: Omit<Services, "billing">;
  fakeNotifications?: FakeNotificationService;
}

/** Runs the app with a fake store whose state survives a reload, and adds the dev panel. */
export function DevApp({ services, fakeNotifications }: DevAppProps): ReactElement | null {
  const [billing, setBilling] = useState<FakeBillingService | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void loadFakeBilling(services.storage).then(setBilling);
  }, [services]);

  if (!billing) return null;
  return (
    <>
      <App key={launchCount} services={{ ...services, billing }} />
      <DevPanel
        services={services}
        billing={billing}
        fakeNotifications={fakeNotifications}
        onRestart={() => setLaunchCount(launchCount + 1)}
      />
    </>
  );
}
