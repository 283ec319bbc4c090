import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { launch, openTestApp, restart, settle, type TestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';

const standing = (app: TestApp) => app.planStore.getState();

describe('the daily quota', () => {
  async function openAfterOneScan() {
    const app = await openTestApp();
    await standing(app).chargeScan('first');
    return app;
  }

  test('outlives a restart', async () => {
    const app = await restart(await openAfterOneScan());

    expect(standing(app).scansLeft).toBe(4);
  });

  test('holds until local midnight', async () => {
    const app = await openAfterOneScan();

    app.services.clock.advance(12 * HOUR - MINUTE);

    expect(standing(app).scansLeft).toBe(4);
  });

  test('starts again at midnight while the app is open', async () => {
    const app = await openAfterOneScan();

    app.services.clock.advance(12 * HOUR);

    expect(standing(app).scansLeft).toBe(5);
  });

  test('follows the phone into a time zone where it is tomorrow', async () => {
    const app = await openAfterOneScan();

    app.services.clock.zone = 'Pacific/Auckland';
    app.services.lifecycle.enter('active');

    expect(standing(app).scansLeft).toBe(5);
  });
});

describe('the entitlement', () => {
  async function openOfflineInTrial() {
    const app = await openTestApp();
    await standing(app).purchase('yearly');
    app.services.billing.offline = true;
    return restart(app);
  }

  test('is trusted until it expires while the store is out of reach', async () => {
    const app = await openOfflineInTrial();

    app.services.clock.advance(6 * DAY);

    expect(standing(app).isPro).toBe(true);
  });

  test('ends when it expires while the store is out of reach', async () => {
    const app = await openOfflineInTrial();

    app.services.clock.advance(7 * DAY + HOUR);

    expect(standing(app).isPro).toBe(false);
  });

  test('is refreshed when the user returns to the app', async () => {
    const app = await openTestApp({ pro: true });
    app.services.billing.subscription = null;

    app.services.lifecycle.enter('active');
    await settle(app);

    expect(standing(app).isPro).toBe(false);
  });

  test('follows a purchase that goes through later', async () => {
    const app = await openTestApp();

    app.services.billing.grantPro();
    await settle(app);

    expect(standing(app).isPro).toBe(true);
  });

  test('is leased for a week when the store names no end', async () => {
    const app = await openTestApp();
    app.services.billing.restorable = { inTrial: false, expiresAt: null };

    await standing(app).restore();

    expect(standing(app).entitlement.expiresAt).toBe(app.services.clock.now() + 7 * DAY);
  });

  test('is not granted by a pending purchase', async () => {
    const app = await openTestApp();
    app.services.billing.nextOutcome = 'pending';

    await standing(app).purchase('yearly');

    expect(standing(app).isPro).toBe(false);
  });
});

test('launch does not wait for a store that never answers', async () => {
  const services = await createTestServices();
  services.billing.entitlement = () => new Promise(() => {});

  const app = await launch(services);

  expect(standing(app).isPro).toBe(false);
});

test('launch survives a secure store that cannot be read', async () => {
  const services = await createTestServices();
  services.secrets.getItem = () => Promise.reject(new Error('Could not decrypt the value'));
  services.billing.grantPro();

  const app = await launch(services);

  expect(standing(app).isPro).toBe(true);
});
