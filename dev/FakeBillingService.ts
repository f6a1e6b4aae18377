import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from "@/domain/entitlement";
import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type Plan,
} from "@/services/billing";

export interface FakeBillingState {
  entitlement: Entitlement;
  delayMs: number;
  /** `offline` and `unavailable` fail every request. The others fail purchases only. */
  failure: BillingFailure | null;
  isTrialEligible: boolean;
}

const DEFAULT_STATE: FakeBillingState = {
  entitlement: FREE_ENTITLEMENT,
  delayMs: 600,
  failure: null,
  isTrialEligible: true,
};

/** An in-memory app store for tests and the development entry. */
export class FakeBillingService implements BillingService {
  state: FakeBillingState;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  constructor(
    initialState: Partial<FakeBillingState> = {},
    private readonly onStateChange?: (state: FakeBillingState) => void,
  ) {
    this.state = { ...DEFAULT_STATE, ...initialState };
  }

  updateState(changes: Partial<FakeBillingState>): void {
    this.state = { ...this.state, ...changes };
    this.onStateChange?.(this.state);
  }

  resetState(): void {
    this.updateState(DEFAULT_STATE);
  }

  /** Simulates a change made outside the app: a family share, an approval or (with null) a lapse. */
  emitEntitlement(plan: PlanId | null): void {
    const entitlement = { premium: plan !== null, plan, checkedAt: Date.now() };
    this.updateState({ entitlement });
    this.listeners.forEach((listener) => listener(entitlement));
  }

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return [
      { id: "yearly", price: "£12.99", trialDays: this.state.isTrialEligible ? 7 : null },
      { id: "monthly", price: "£1.99", trialDays: null },
      { id: "lifetime", price: "£29.99", trialDays: null },
    ];
  }

  async purchase(plan: PlanId): Promise<Entitlement> {
    await this.simulateRequest();
    if (this.state.failure) throw new BillingError(this.state.failure);
    const entitlement = { premium: true, plan, checkedAt: Date.now() };
    this.updateState({ entitlement, isTrialEligible: false });
    return entitlement;
  }

  /** Replies with the entitlement as it was at the time of the request, as a slow store would. */
  async restore(): Promise<Entitlement> {
    const entitlement = { ...this.state.entitlement, checkedAt: Date.now() };
    await this.simulateRequest();
    return entitlement;
  }

  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async simulateRequest(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, this.state.delayMs));
    const { failure } = this.state;
    if (failure === "offline" || failure === "unavailable") throw new BillingError(failure);
  }
}
