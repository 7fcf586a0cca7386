import { DAY_MS } from "@/domain/time";
import { NOW } from "@/test/support/records";
import { createTestServices, launchStore } from "@/test/support/testServices";

const VERIFIED = {
  status: "ok",
  value: { premium: true, purchaseId: "server-id", verifiedAt: "2027-01-07T17:00:00Z" },
};
const UNREACHABLE = { status: "unreachable" };
const TIMED_OUT = { status: "retryable", reason: "timeout" };
const buildRefusal = (code) => ({ status: "refused", code });

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launchWithBilling({ isPremium = false, ...serviceOverrides } = {}) {
  const purchase = { store: "apple", id: "store-id", receipt: "receipt", finish: jest.fn(async () => {}) };
  const billing = {
    getPrice: jest.fn(async () => "12,99 €"),
    buy: jest.fn(async () => ({ status: "purchased", purchase })),
    restore: jest.fn(async () => [purchase]),
  };
  const api = {
    getPrice: jest.fn(async () => ({ status: "ok", value: { price: 14.99, currency: "USD" } })),
    verifyPurchase: jest.fn(async () => VERIFIED),
    restorePurchase: jest.fn(async () => VERIFIED),
  };
  const services = createTestServices({ billing, getPurchaseApi: () => api, ...serviceOverrides });
  return { ...(await launchStore({ services, isPremium })), api, billing, purchase };
}

describe("the offer", () => {
  test("has the store's price", async () => {
    expect(await (await launchWithBilling()).getState().loadOffer()).toEqual({ price: "12,99 €" });
  });

  test("falls back to the server's price", async () => {
    const { getState, billing } = await launchWithBilling();
    billing.getPrice.mockRejectedValue(new Error());
    expect(await getState().loadOffer()).toEqual({ price: "$14.99" });
  });

  test("reports offline ahead of missing billing", async () => {
    const { getState, api } = await launchWithBilling({ billing: undefined });
    api.getPrice.mockResolvedValue(UNREACHABLE);
    expect(await getState().loadOffer()).toEqual({ problem: "offline" });
  });
});

describe("buying", () => {
  test("stores the purchase id that the server confirmed", async () => {
    const { getState } = await launchWithBilling();
    await getState().buyPremium();
    expect(getState().entitlement).toMatchObject({ premium: true, state: "active", purchaseId: "server-id" });
  });

  test.each([
    [VERIFIED, 1],
    [TIMED_OUT, 0],
    [buildRefusal(null), 0],
  ])("with the result %j finishes the store transaction %i times", async (result, callCount) => {
    const { getState, api, purchase } = await launchWithBilling();
    api.verifyPurchase.mockResolvedValue(result);
    await getState().buyPremium();
    expect(purchase.finish).toHaveBeenCalledTimes(callCount);
  });

  test.each([
    [TIMED_OUT, "pending"],
    [UNREACHABLE, "pending"],
    [{ status: "retryable", reason: "server" }, "pending"],
    [{ status: "retryable", reason: "payment_pending" }, "pending"],
    [buildRefusal(null), "failed"],
  ])("with the result %j leaves the state %s", async (result, state) => {
    const { getState, api } = await launchWithBilling();
    api.verifyPurchase.mockResolvedValue(result);
    await getState().buyPremium();
    expect(getState().entitlement).toMatchObject({ premium: false, state });
  });

  test("with a pending payment is completed at a later launch", async () => {
    const { getState, billing, services } = await launchWithBilling();
    billing.buy.mockResolvedValue({ status: "pending" });
    await getState().buyPremium();
    const relaunched = await launchStore({ services });
    await relaunched.getState().refreshEntitlement();
    expect(relaunched.getState().entitlement.state).toBe("active");
  });

  test("with a pending payment stays pending despite an earlier refund", async () => {
    const { getState, api, billing } = await launchWithBilling();
    await getState().updateEntitlement({ state: "failed", purchaseId: "refunded-id" });
    api.restorePurchase.mockResolvedValue(buildRefusal("purchase_refunded"));
    billing.buy.mockResolvedValue({ status: "pending" });
    billing.restore.mockResolvedValue([]);
    await getState().buyPremium();
    await getState().refreshEntitlement();
    expect(getState().entitlement.state).toBe("pending");
  });
});

describe("restoring", () => {
  test("after Delete all uses the stored ids and not the store", async () => {
    const { getState, billing } = await launchWithBilling({ isPremium: true });
    await getState().deleteAllData();
    expect(await getState().restorePremium()).toBe("unlocked");
    expect(billing.restore).not.toHaveBeenCalled();
  });

  test("asks the store if the server does not know the stored id", async () => {
    const { getState, api } = await launchWithBilling({ isPremium: true });
    await getState().deleteAllData();
    api.restorePurchase.mockResolvedValue(buildRefusal("purchase_unknown"));
    expect(await getState().restorePremium()).toBe("unlocked");
  });

  test("with no purchase says so", async () => {
    const { getState, billing } = await launchWithBilling();
    billing.restore.mockResolvedValue([]);
    expect(await getState().restorePremium()).toBe("nothing_to_restore");
  });
});

describe("cached premium", () => {
  test("is checked once a week at most", async () => {
    const { getState, api } = await launchWithBilling({ isPremium: true });
    api.restorePurchase.mockResolvedValue(UNREACHABLE);
    for (let day = 0; day < 20; day++) {
      jest.setSystemTime(NOW + day * DAY_MS);
      await getState().refreshEntitlement();
    }
    expect(api.restorePurchase).toHaveBeenCalledTimes(2);
  });

  test.each([
    [UNREACHABLE, true],
    [TIMED_OUT, true],
    [buildRefusal("purchase_unknown"), true],
    [buildRefusal(null), true],
    [buildRefusal("purchase_refunded"), false],
  ])("after the result %j is %p", async (result, premium) => {
    const { getState, api } = await launchWithBilling({ isPremium: true });
    api.restorePurchase.mockResolvedValue(result);
    jest.setSystemTime(NOW + 7 * DAY_MS);
    await getState().refreshEntitlement();
    expect(getState().entitlement.premium).toBe(premium);
  });
});
